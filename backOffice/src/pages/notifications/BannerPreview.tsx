import { Box, Center, Group, Skeleton, Stack, Text } from '@mantine/core';
import { range } from 'es-toolkit/math';
import type { JSX } from 'react';

import { Icon } from '../../components/Icon';
import { PhonePreview } from '../../components/PhonePreview';
import { colors } from '../../theme/values';

const BACKGROUND_ROW_COUNT = 3;

/** The app's banner, which cuts the title at two lines and the body at three. */
export function BannerPreview({
  title,
  body,
}: {
  title: string;
  body: string;
}): JSX.Element {
  return (
    <PhonePreview height={440}>
      <Group
        bg={colors.inverseSurface}
        bdrs="lg"
        p="sm"
        mx={-8}
        gap="sm"
        wrap="nowrap"
      >
        <Center w={36} h={36} flex="none" bdrs="pill" bg={colors.inverseTint}>
          <Icon name="megaphone" size={16} color={colors.onPrimary} />
        </Center>
        <Box flex={1} miw={0}>
          <Text fz={14} lh={1.3} fw={600} c={colors.onPrimary} lineClamp={2}>
            {title || 'Title'}
          </Text>
          <Text
            size="xs"
            c={colors.inverseSecondary}
            lineClamp={3}
            style={{ whiteSpace: 'pre-line' }}
          >
            {body || 'Your message'}
          </Text>
        </Box>
        <Icon name="close" color={colors.inverseSecondary} />
      </Group>
      <Stack mt="lg" gap="sm">
        {range(BACKGROUND_ROW_COUNT).map(index => (
          <Skeleton
            key={index}
            animate={false}
            height={72}
            radius="lg"
            opacity={0.5}
          />
        ))}
      </Stack>
    </PhonePreview>
  );
}
