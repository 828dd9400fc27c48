import { Button, Card, Group, SegmentedControl, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type JSX, useState } from 'react';

import { api } from '../../api/client';
import { ArticlePreview } from '../../components/ArticlePreview';
import { confirmAction } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFair } from '../../hooks/useFair';
import { AUDIENCE_LABELS } from '../../utils/audiences';
import { TipDialog } from './TipDialog';
import { TipList } from './TipList';
import { type Tip, TIP_CATEGORIES, useTips } from './tips';
import classes from './TipsPage.module.css';

const READERS = ['seekers', 'recruiters'] as const;
type Readers = (typeof READERS)[number];

function selectTips(tips: Tip[], readers: Readers): Tip[] {
  return Object.keys(TIP_CATEGORIES).flatMap(category =>
    tips.filter(
      tip =>
        tip.category === category && [readers, 'all'].includes(tip.audience),
    ),
  );
}

function TipPanel({
  tip,
  onEdit,
}: {
  tip: Tip;
  onEdit: () => void;
}): JSX.Element {
  const deleteMutation = useMutation({
    mutationFn: (tipId: string) =>
      api.DELETE('/admin/tips/{tip_id}', {
        params: { path: { tip_id: tipId } },
      }),
    onSuccess: () => showNotice('Tip deleted.'),
    onError: showErrorNotice,
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${tip.title}”?`,
      message: "It disappears from every phone. This can't be undone.",
      confirmLabel: 'Delete tip',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(tip.id);
    }
  }

  return (
    <Stack gap="sm" pos="sticky" top={16}>
      <Group gap="xs" grow>
        <Button
          variant="default"
          leftSection={<Icon name="trash-outline" />}
          loading={deleteMutation.isPending}
          onClick={requestDeletion}
        >
          Delete
        </Button>
        <Button
          variant="default"
          leftSection={<Icon name="create-outline" />}
          onClick={onEdit}
        >
          Edit
        </Button>
      </Group>
      <ArticlePreview
        key={tip.id}
        overline={TIP_CATEGORIES[tip.category].label}
        title={tip.title}
        markdown={tip.bodyMarkdown}
      />
    </Stack>
  );
}

export function TipsPage(): JSX.Element {
  const tipsQuery = useTips(useFair().id);
  const [readers, setReaders] = useState<Readers>('seekers');
  const [selectedId, setSelectedId] = useState<string>();
  const [editing, setEditing] = useState<{ tip?: Tip }>();
  const allTips = tipsQuery.data ?? [];
  const tips = selectTips(allTips, readers);
  const selectedTip = tips.find(({ id }) => id === selectedId) ?? tips[0];

  function showSavedTip(tip: Tip): void {
    setEditing(undefined);
    setSelectedId(tip.id);
    setReaders(tip.audience === 'all' ? readers : tip.audience);
    showNotice('Tip saved.');
  }

  return (
    <>
      <PageHeader
        title="Tips"
        description="Short articles in the app's Tips tab. Every fair starts with a set."
        actions={
          <Button
            leftSection={<Icon name="add" />}
            onClick={() => setEditing({})}
          >
            New tip
          </Button>
        }
      />
      <SegmentedControl
        mb="md"
        aria-label="Tips for"
        data={READERS.map(value => ({ value, label: AUDIENCE_LABELS[value] }))}
        value={readers}
        onChange={setReaders}
      />
      <QueryContent query={tipsQuery}>
        {() =>
          selectedTip ? (
            <div className={classes.columns}>
              <TipList
                tips={tips}
                selectedTip={selectedTip}
                onSelect={tip => setSelectedId(tip.id)}
              />
              <TipPanel
                tip={selectedTip}
                onEdit={() => setEditing({ tip: selectedTip })}
              />
            </div>
          ) : (
            <Card>
              <EmptyState
                icon="bulb-outline"
                title={`No tips for ${AUDIENCE_LABELS[readers].toLowerCase()}`}
                message="Their Tips tab is empty. Choose New tip to write one."
              />
            </Card>
          )
        }
      </QueryContent>
      {editing && (
        <TipDialog
          tip={editing.tip}
          defaults={{
            audience: readers,
            category: selectedTip?.category ?? 'follow_up',
            order: Math.max(0, ...allTips.map(({ order }) => order)) + 1,
          }}
          onSaved={showSavedTip}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
