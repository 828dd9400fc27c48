import { Group } from '@mantine/core';
import type { JSX } from 'react';

import { api, getData } from '../../api/client';
import { ArticlePreview } from '../../components/ArticlePreview';
import { FormDialog } from '../../components/FormDialog';
import {
  ChoiceField,
  SelectField,
  TextField,
} from '../../components/FormFields';
import { MarkdownField } from '../../components/MarkdownField';
import { PreviewLayout } from '../../components/PhonePreview';
import { useFair } from '../../hooks/useFair';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { AUDIENCE_LABELS } from '../../utils/audiences';
import { type Tip, TIP_CATEGORIES } from './tips';

const CATEGORY_OPTIONS = Object.entries(TIP_CATEGORIES).map(
  ([value, { label }]) => ({ value, label }),
);

interface TipValues extends Pick<
  Tip,
  'audience' | 'category' | 'title' | 'bodyMarkdown'
> {
  order: string;
}

interface TipDialogProps {
  /** Undefined for a new tip. */
  tip?: Tip;
  defaults: Pick<Tip, 'audience' | 'category' | 'order'>;
  onSaved: (tip: Tip) => void;
  onClose: () => void;
}

export function TipDialog({
  tip,
  defaults,
  onSaved,
  onClose,
}: TipDialogProps): JSX.Element {
  const fair = useFair();
  const { form, isDirty, isSaving, error, save } = useRecordEditor(
    {
      convertToValues: (record?: Tip): TipValues => {
        const { audience, category, title, bodyMarkdown, order } = record ?? {
          ...defaults,
          title: '',
          bodyMarkdown: '',
        };
        return {
          audience,
          category,
          title,
          bodyMarkdown,
          order: String(order),
        };
      },
      convertToFields: values => ({ ...values, order: Number(values.order) }),
      create: (id, fields) =>
        getData(
          api.POST('/admin/fairs/{fair_id}/tips', {
            params: { path: { fair_id: fair.id } },
            body: { ...fields, id },
          }),
        ),
      update: (id, body) =>
        getData(
          api.PATCH('/admin/tips/{tip_id}', {
            params: { path: { tip_id: id } },
            body,
          }),
        ),
    },
    tip,
    onSaved,
  );
  const { control } = form;
  const { category, title, bodyMarkdown } = form.watch();
  return (
    <FormDialog
      title={tip ? 'Edit tip' : 'New tip'}
      size="64rem"
      submitLabel="Save tip"
      isDirty={isDirty}
      isSaving={isSaving}
      error={error}
      onSubmit={save}
      onClose={onClose}
    >
      <PreviewLayout
        preview={
          <ArticlePreview
            overline={TIP_CATEGORIES[category].label}
            title={title}
            markdown={bodyMarkdown}
          />
        }
      >
        <TextField
          control={control}
          name="title"
          label="Title"
          data-autofocus
          requiredMessage="Enter a title."
        />
        <ChoiceField
          control={control}
          name="audience"
          label="Who sees it"
          options={AUDIENCE_LABELS}
        />
        <Group align="flex-start" grow>
          <SelectField
            control={control}
            name="category"
            label="Category"
            data={CATEGORY_OPTIONS}
          />
          <TextField
            control={control}
            name="order"
            type="number"
            min={0}
            label="Position (lowest first)"
          />
        </Group>
        <MarkdownField
          control={control}
          name="bodyMarkdown"
          label="Text"
          minRows={8}
          maxRows={8}
          requiredMessage="Write the tip."
        />
      </PreviewLayout>
    </FormDialog>
  );
}
