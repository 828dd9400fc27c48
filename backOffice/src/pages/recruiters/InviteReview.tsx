import type { JSX } from 'react';

import { Callout } from '../../components/Callout';
import { ExpandableTable } from '../../components/ExpandableTable';
import { type Figure, FigureCards } from '../../components/FigureCards';
import { showNotice } from '../../components/Notices';
import { SectionCard } from '../../components/SectionCard';
import {
  ImportFrame,
  type UploadProps,
} from '../../components/spreadsheet/ImportFrame';
import {
  buildSkippedFigure,
  SkippedRowsCard,
} from '../../components/spreadsheet/SkippedRowsCard';
import { useImportChoices } from '../../components/spreadsheet/useImportChoices';
import { WarningsCallout } from '../../components/spreadsheet/WarningsCallout';
import { useFair } from '../../hooks/useFair';
import { formatCount } from '../../utils/format';
import { UnknownExhibitorsCard } from './UnknownExhibitorsCard';
import {
  type InviteChoices,
  type InviteReport,
  useRecruiterImport,
} from './useRecruiterImport';

function listFigures(report: InviteReport): Figure[] {
  return [
    {
      label: 'To invite',
      value: report.invitedCount,
      icon: 'paper-plane-outline',
      tone: 'match',
    },
    {
      label: 'Already invited',
      value: report.alreadyInvitedCount,
      icon: 'checkmark',
      tone: 'neutral',
    },
    buildSkippedFigure(report.skippedRows),
  ];
}

function describePreview({ invitedCount }: InviteReport): string {
  return invitedCount > 0
    ? `${formatCount(invitedCount, 'invite')}. Nothing is sent yet.`
    : 'This file invites no one new.';
}

export function InviteReview({
  uploadId,
  ...upload
}: UploadProps): JSX.Element {
  const [choices, changeChoices] = useImportChoices<InviteChoices>({
    assignments: {},
  });
  const recruiterImport = useRecruiterImport(uploadId, upload.file, choices);
  const { report, confirmation } = recruiterImport;

  function sendInvites(): void {
    confirmation.mutate(undefined, {
      onSuccess: ({ invitedCount }) => {
        // A retry after a lost response finds everyone invited.
        showNotice(
          invitedCount > 0
            ? `Invited ${formatCount(invitedCount, 'recruiter')}.`
            : 'These recruiters are already invited.',
        );
        upload.onClose();
      },
    });
  }

  return (
    <ImportFrame
      {...upload}
      title="Invite recruiters"
      fileLabel="Recruiter list"
      spreadsheetImport={recruiterImport}
      settings={choices.settings}
      onSettingsChange={settings => changeChoices({ settings })}
      summary={report && describePreview(report)}
      confirmLabel="Send invites"
      canConfirm={Boolean(report?.invitedCount)}
      onConfirm={sendInvites}
      figures={report && <FigureCards figures={listFigures(report)} />}
    >
      {report && (
        <InviteFindings
          report={report}
          choices={choices}
          onChange={changeChoices}
        />
      )}
    </ImportFrame>
  );
}

interface InviteFindingsProps {
  report: InviteReport;
  choices: InviteChoices;
  onChange: (changes: Partial<InviteChoices>) => void;
}

function InviteFindings({
  report,
  choices,
  onChange,
}: InviteFindingsProps): JSX.Element {
  const { published } = useFair();
  return (
    <>
      {report.unknownExhibitors.length > 0 && (
        <UnknownExhibitorsCard
          unknownExhibitors={report.unknownExhibitors}
          assignments={choices.assignments}
          onChange={assignments => onChange({ assignments })}
        />
      )}
      <WarningsCallout warnings={report.warnings} />
      {!published && (
        <Callout>
          Invites go out at once. Recruiters can sign in, and see the fair when
          you publish it.
        </Callout>
      )}
      <SkippedRowsCard
        rows={report.skippedRows}
        acceptedStatuses={choices.acceptedStatuses}
        onChange={onChange}
      />
      {report.invites.length > 0 && (
        <SectionCard title="Who gets an invite">
          <ExpandableTable
            headers={['Name', 'E-mail', 'Exhibitor']}
            items={report.invites}
            renderCells={({ name, email, exhibitorName }) => [
              name,
              email,
              exhibitorName,
            ]}
          />
        </SectionCard>
      )}
    </>
  );
}
