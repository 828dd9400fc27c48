import { Button, Divider, Radio, Stack } from '@mantine/core';
import { Fragment, type JSX, useState } from 'react';

import type { Schemas } from '../../../api/types';
import { SectionCard } from '../../../components/SectionCard';
import { formatNumber } from '../../../utils/format';
import { formatNameWithLocation } from '../exhibitorFields';
import type { ImportChoices } from './useExhibitorImport';

const NEW_EXHIBITOR = 'new';
const QUESTION_COUNT_INCREMENT = 20;

type Answers = ImportChoices['answers'];

interface QuestionsCardProps {
  questions: Schemas['ImportQuestion'][];
  answers: Answers;
  onChange: (answers: Answers) => void;
}

function describeCandidate(candidate: Schemas['MatchCandidate']): string {
  const booth = candidate.boothLabel ? `, booth ${candidate.boothLabel}` : '';
  return `Same as ${formatNameWithLocation(candidate)}${booth}`;
}

export function QuestionsCard({
  questions,
  answers,
  onChange,
}: QuestionsCardProps): JSX.Element {
  const [visibleCount, setVisibleCount] = useState(QUESTION_COUNT_INCREMENT);
  const chosenIds = new Set(questions.map(({ row }) => answers[row]));
  const hiddenCount = questions.length - visibleCount;
  return (
    <SectionCard
      title="Renamed or new?"
      description={
        'A renamed exhibitor keeps its stars, notes, recruiters and assessments. A new one starts without any.' +
        (hiddenCount > 0
          ? ' If your rows were renumbered, choose Change columns and import no registration number.'
          : '')
      }
    >
      <Stack>
        {questions
          .slice(0, visibleCount)
          .map(({ row, name, message, candidates }) => (
            <Fragment key={row}>
              <Divider />
              <Radio.Group
                size="md"
                label={name}
                labelProps={{ fz: 'md' }}
                description={message}
                value={answers[row] ?? null}
                onChange={answer => onChange({ ...answers, [row]: answer })}
              >
                <Stack gap="md" mt="sm">
                  {candidates.map(candidate => (
                    <Radio
                      key={candidate.id}
                      value={candidate.id}
                      label={describeCandidate(candidate)}
                      disabled={
                        answers[row] !== candidate.id &&
                        chosenIds.has(candidate.id)
                      }
                    />
                  ))}
                  <Radio value={NEW_EXHIBITOR} label="A new exhibitor" />
                </Stack>
              </Radio.Group>
            </Fragment>
          ))}
        {hiddenCount > 0 && (
          <Button
            variant="subtle"
            onClick={() =>
              setVisibleCount(visibleCount + QUESTION_COUNT_INCREMENT)
            }
          >
            Show more ({formatNumber(hiddenCount)})
          </Button>
        )}
      </Stack>
    </SectionCard>
  );
}
