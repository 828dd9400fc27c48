import { Button, Card, Stack } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/ApiError';
import { Callout } from '../../components/Callout';
import { PageHeader } from '../../components/PageHeader';
import {
  confirmDiscard,
  useUnsavedChanges,
} from '../../hooks/useUnsavedChanges';
import { formatCount } from '../../utils/format';
import classes from './FloorPlan.module.css';
import { PinList } from './PinList';
import type { Layout, Plan } from './pins';
import { PlanCanvas } from './PlanCanvas';
import { PromptBar } from './PromptBar';
import { ToolSettings } from './ToolSettings';
import { useDraft } from './useDraft';
import { usePinning } from './usePinning';
import { useSaveDraft } from './useSaveDraft';

interface PlanEditorProps {
  layout: Layout;
  plan: Plan;
  isLocked: boolean;
  /** Buttons that replace the plan or its pins, shown only while nothing is unsaved. */
  fileActions: ReactNode;
  notices: ReactNode;
}

export function PlanEditor({
  layout,
  plan,
  isLocked,
  fileActions,
  notices,
}: PlanEditorProps): JSX.Element {
  const draft = useDraft(layout);
  const pinning = usePinning(draft);
  const save = useSaveDraft(draft, plan);
  const hasEdits = draft.edits.size > 0;
  const hasConflict =
    hasErrorCode(save.error, 'pins_changed') ||
    hasErrorCode(save.error, 'floor_plan_replaced');
  useUnsavedChanges(hasEdits);

  async function discardEdits(): Promise<void> {
    if (await confirmDiscard()) {
      draft.clear();
      save.reset();
    }
  }

  return (
    <div className={classes.page}>
      <PageHeader
        title="Floor plan"
        description={
          hasEdits
            ? `${formatCount(draft.edits.size, 'unsaved change')}, shown in brown`
            : 'Job seekers find each booth by its pin.'
        }
        actions={
          hasEdits ? (
            <>
              <Button variant="default" onClick={discardEdits}>
                Discard
              </Button>
              <Button
                loading={save.isPending}
                onClick={() => save.mutate({ shouldOverwrite: false })}
              >
                Save pins
              </Button>
            </>
          ) : (
            fileActions
          )
        }
      />
      <Stack gap="xs" className={classes.notices}>
        {notices}
        {hasEdits && save.error && (
          <Callout
            tone="danger"
            action={
              hasConflict && (
                <Button
                  variant="default"
                  onClick={() => save.mutate({ shouldOverwrite: true })}
                >
                  Save mine anyway
                </Button>
              )
            }
          >
            {getErrorMessage(save.error)} Your changes are still here.
          </Callout>
        )}
      </Stack>
      <div className={classes.editor} inert={isLocked || save.isPending}>
        <Card padding={0}>
          <PromptBar draft={draft} pinning={pinning} />
          <PlanCanvas
            key={plan.imageUrl}
            plan={plan}
            draft={draft}
            pinning={pinning}
          />
        </Card>
        <Card padding="md" className={classes.sidePanel}>
          <ToolSettings pinning={pinning} />
          <PinList
            pins={draft.pins}
            selectedLabel={pinning.label}
            onSelect={pinning.selectPin}
          />
        </Card>
      </div>
    </div>
  );
}
