import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { ExportActions } from './ExportActions';
import { ExportOptionsForm } from './ExportOptionsForm';
import { useAssessmentExport } from './useAssessmentExport';
import { AssessmentList } from '../assessments/AssessmentList';
import {
  AssessmentSearchField,
  SearchToggle,
} from '../assessments/AssessmentSearch';
import { useAssessments } from '../assessments/useAssessmentQueries';
import { useRecruitingContext } from '../assessments/useRecruitingContext';

/** The list and export of any fair, including an unpublished one. */
export function FairAssessmentsScreen({
  route,
}: RootScreenProps<'FairAssessments'>): ReactElement {
  const context = useRecruitingContext(route.params.fairId);
  const assessmentsQuery = useAssessments(context.scope);
  const exportState = useAssessmentExport(context);
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [showsAgenda, setShowsAgenda] = useState(false);
  const [isExportVisible, setIsExportVisible] = useState(false);

  return (
    <Screen
      header={
        <StackHeader
          title={context.fairName}
          actions={
            <SearchToggle searchText={searchText} onChange={setSearchText} />
          }
        >
          <AssessmentSearchField
            searchText={searchText}
            onChange={setSearchText}
          />
        </StackHeader>
      }
      footer={
        <Button
          icon="share-outline"
          label="Export"
          onPress={() => setIsExportVisible(true)}
        />
      }
    >
      <QueryContent query={assessmentsQuery}>
        {assessments => (
          <AssessmentList
            context={context}
            assessments={assessments}
            initialOwnership="team"
            showsAgenda={showsAgenda}
            onShowsAgendaChange={setShowsAgenda}
            searchText={searchText ?? ''}
            onClearSearch={() => setSearchText(null)}
          />
        )}
      </QueryContent>
      <BottomSheet
        isVisible={isExportVisible && isFocused}
        title="Export"
        footer={<ExportActions state={exportState} />}
        onClose={() => setIsExportVisible(false)}
      >
        <ExportOptionsForm state={exportState} />
      </BottomSheet>
    </Screen>
  );
}
