import type { Unit } from '@crewlight/client-core/api/generated-api';
import { Group, Text, Tooltip } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { KIND_ICONS } from '../units/unit-icons';
import classes from './MemberAvatars.module.css';

const MAX_AVATAR_COUNT = 6;

export function MemberAvatars({ members }: { members: Unit[] }) {
  const { t } = useTranslation();
  const omittedCount = members.length - MAX_AVATAR_COUNT;
  return (
    <Group gap={0} wrap="nowrap">
      {members.slice(0, MAX_AVATAR_COUNT).map(({ id, name, kind }) => (
        <Tooltip key={id} label={name}>
          <div className={classes.avatar} role="img" aria-label={name}>
            <Avatar name={name} icon={KIND_ICONS[kind]} size={32} />
          </div>
        </Tooltip>
      ))}
      {omittedCount > 0 && (
        <Text size="sm" c="dimmed" ml="md">
          {t('teams.omittedCount', { count: omittedCount })}
        </Text>
      )}
    </Group>
  );
}
