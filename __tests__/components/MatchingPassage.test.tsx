import { render, screen } from '@testing-library/react-native';

import { MatchingPassage } from '../../src/components/MatchingPassage';
import { parseQuery } from '../../src/utils/textSearch';
import { colors } from '../../src/utils/theme';

const TEXT = 'Met the principal at noon.\nShe asked for my résumé by Friday.';

test('starts shortly before the first match', () => {
  render(<MatchingPassage text={TEXT} terms={parseQuery('resume')} />);

  expect(screen.root).toHaveTextContent('… asked for my résumé by Friday.');
});

test('marks the matching word', () => {
  render(<MatchingPassage text={TEXT} terms={parseQuery('resume')} />);

  expect(screen.getByText('résumé')).toHaveStyle({
    backgroundColor: colors.tint,
  });
});

test('starts at the beginning when the match is in another field', () => {
  render(<MatchingPassage text={TEXT} terms={parseQuery('alder')} />);

  expect(screen.root).toHaveTextContent(/^Met the principal/);
});
