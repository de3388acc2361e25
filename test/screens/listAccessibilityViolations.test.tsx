import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { Pressable, Switch, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';

import { listAccessibilityViolations } from './listAccessibilityViolations';
import { renderComponent } from './renderComponent';

it.each([
  {
    name: 'an unlabelled icon button',
    element: (
      <Pressable role="button">
        <Icon name="refresh" />
      </Pressable>
    ),
    violation: 'no label',
  },
  {
    name: 'an unlabelled input',
    element: <TextInput />,
    violation: 'no label',
  },
  { name: 'an unlabelled switch', element: <Switch />, violation: 'no label' },
  {
    name: 'an icon that is not hidden',
    element: <MaterialDesignIcons name="refresh" />,
    violation: 'no label',
  },
  {
    name: 'a control without a role',
    element: <Pressable aria-label="Refresh" />,
    violation: 'no role',
  },
  {
    name: 'a control in an accessible view',
    element: (
      <View accessible aria-label="Card">
        <Pressable role="button" aria-label="Refresh" />
      </View>
    ),
    violation: 'inside an accessible ancestor',
  },
])('reports $name', async ({ element, violation }) => {
  await renderComponent(element);

  expect(listAccessibilityViolations()).toMatchObject([{ violation }]);
});
