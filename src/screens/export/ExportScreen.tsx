import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { NotificationBell } from '../../notifications/NotificationBell';
import { useRecruitingContext } from '../assessments/useRecruitingContext';
import { ExportActions } from './ExportActions';
import { ExportOptionsForm } from './ExportOptionsForm';
import { useAssessmentExport } from './useAssessmentExport';

export function ExportScreen(): ReactElement {
  const fair = useRequiredActiveFair();
  const state = useAssessmentExport(useRecruitingContext(fair.id));

  return (
    <ScrollScreen
      header={<TabHeader title="Export" actions={<NotificationBell />} />}
      footer={<ExportActions state={state} />}
    >
      <ExportOptionsForm state={state} />
    </ScrollScreen>
  );
}
