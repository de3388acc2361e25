import type { FixtureName } from '../fixtures/fixtures';
import { FIXTURE_NAMES } from '../fixtures/fixtures';
import { OptionChips } from './OptionChips';
import { PanelSection } from './PanelSection';

export function FixtureSection({
  onLoad,
}: {
  onLoad: (name: FixtureName) => void;
}) {
  return (
    <PanelSection
      title="Fixtures"
      description="Each replaces all data and restarts the app."
    >
      <OptionChips options={FIXTURE_NAMES} onSelect={onLoad} />
    </PanelSection>
  );
}
