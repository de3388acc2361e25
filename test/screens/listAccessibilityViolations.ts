import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

type HostElement = typeof screen.container;

/** Icon fonts use the private use areas of Unicode. */
const ICON_GLYPHS = /\p{Private_Use}/gu;
const NATIVE_CONTROL_TYPE = /TextInput|Switch|Slider/;
const GRAPHIC_TYPE = /Image|SvgView|Skia|SkCanvas/;

function getText({ children }: HostElement): string {
  return children
    .map(child => (typeof child === 'string' ? child : getText(child)))
    .join('');
}

function getName(element: HostElement): string {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return String(label ?? getText(element))
    .replace(ICON_GLYPHS, '')
    .trim();
}

/** A screen reader treats an accessible view and its descendants as one element. */
function hasAccessibleAncestor({ parent }: HostElement): boolean {
  return (
    parent !== null &&
    (parent.props.accessible === true || hasAccessibleAncestor(parent))
  );
}

/** `accessible={false}` marks a duplicate touch target, such as a backdrop. */
function isPressable({ props }: HostElement): boolean {
  return props.onClick !== undefined && props.accessible !== false;
}

function isGraphic(element: HostElement): boolean {
  const isIcon =
    element.type === 'Text' && getText(element).search(ICON_GLYPHS) >= 0;
  return isIcon || GRAPHIC_TYPE.test(element.type);
}

function findViolation(element: HostElement): string | null {
  const { props, type } = element;
  const isControl = isPressable(element) || NATIVE_CONTROL_TYPE.test(type);

  if (hasAccessibleAncestor(element))
    return isControl ? 'inside an accessible ancestor' : null;
  if (
    (isControl || isGraphic(element) || props.accessible) &&
    !getName(element)
  )
    return 'no label';
  if (isPressable(element) && !props.role && !props.accessibilityRole)
    return 'no role';
  return null;
}

/** Lists the rendered controls and graphics that a screen reader cannot present. */
export function listAccessibilityViolations() {
  return screen.container
    .queryAll(element => !isHiddenFromAccessibility(element))
    .map(element => ({
      type: element.type,
      name: getName(element),
      violation: findViolation(element),
    }))
    .filter(({ violation }) => violation !== null);
}
