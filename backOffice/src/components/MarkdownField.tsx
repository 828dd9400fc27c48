import { Button, Group, Textarea, type TextareaProps } from '@mantine/core';
import { useMergedRef } from '@mantine/hooks';
import { type JSX, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from './FormFields';

interface Format {
  label: string;
  appliesToLines?: boolean;
  formatText: (text: string) => string;
}

const FORMATS: Format[] = [
  {
    label: 'Heading',
    appliesToLines: true,
    formatText: text => text.replace(/^(#+ )?/, '## '),
  },
  {
    label: 'List',
    appliesToLines: true,
    formatText: text => text.replace(/^(- )?/gm, '- '),
  },
  {
    label: 'Bold',
    formatText: text =>
      text.replace(
        /^(\s*)(.*?)(\s*)$/s,
        (_, before, words, after) =>
          `${before}**${words || 'bold text'}**${after}`,
      ),
  },
  { label: 'Link', formatText: text => `[${text || 'link text'}](https://)` },
];

function applyFormat(
  textarea: HTMLTextAreaElement,
  { appliesToLines, formatText }: Format,
): void {
  const { value, selectionStart, selectionEnd } = textarea;
  const start = appliesToLines
    ? value.slice(0, selectionStart).lastIndexOf('\n') + 1
    : selectionStart;
  textarea.setRangeText(
    formatText(value.slice(start, selectionEnd)),
    start,
    selectionEnd,
    'end',
  );
  textarea.focus();
}

/** A text area with buttons that insert Markdown. */
export function MarkdownField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  ...props
}: FieldProps<Values> & TextareaProps): JSX.Element {
  const field = useField({ control, name, requiredMessage });
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const mergedRef = useMergedRef(field.ref, textareaRef);

  function formatSelection(format: Format): void {
    applyFormat(textareaRef.current!, format);
    field.onChange(textareaRef.current!.value);
  }

  return (
    <div>
      <Textarea {...props} {...field} ref={mergedRef} />
      <Group gap={0} mt={4} role="group" aria-label="Formatting">
        {FORMATS.map(format => (
          <Button
            key={format.label}
            variant="subtle"
            px="sm"
            fz="sm"
            onClick={() => formatSelection(format)}
          >
            {format.label}
          </Button>
        ))}
      </Group>
    </div>
  );
}
