import { ActiveSiteGate } from '@/components/site/ActiveSiteGate';
import type { StackProps } from '@/views/navigation/routes';

import { ReportEditor } from './ReportEditor';

export function ReportsScreen({ route }: StackProps<'Reports'>) {
  return (
    <ActiveSiteGate>
      <ReportEditor initialRange={route.params?.range} />
    </ActiveSiteGate>
  );
}
