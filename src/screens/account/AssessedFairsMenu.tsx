import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { formatCount } from '../../utils/formatCount';
import { useAssessedFairs } from '../assessments/useAssessedFairs';

/** Keeps assessments reachable for fairs that are not active or not published. */
export function AssessedFairsMenu(): ReactNode {
  const navigation = useNavigation();
  const { data: fairs = [] } = useAssessedFairs();
  if (fairs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Assessments by fair" />
      <MenuGroup>
        {fairs.map(({ fairId, fairName, assessmentCount }) => (
          <MenuRow
            key={fairId}
            icon="clipboard-outline"
            title={fairName}
            subtitle={formatCount(assessmentCount, 'assessment')}
            onPress={() => navigation.navigate('FairAssessments', { fairId })}
          />
        ))}
      </MenuGroup>
    </>
  );
}
