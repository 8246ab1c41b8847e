import {
  describeMembers,
  type TeamWithMembers,
} from '@crewlight/client-core/teams/team-members';
import { Button, Group } from '@mantine/core';
import { Map as MapIcon, Trash, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createActionColumn } from '../components/table/action-column';
import { NameCell } from '../components/table/NameCell';
import { RowMenu } from '../components/table/RowMenu';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { MemberAvatars } from './MemberAvatars';

interface TeamTableProps {
  teams: TeamWithMembers[];
  onEdit: (teamId: string) => void;
  onDelete: (teamId: string) => void;
}

export function TeamTable({ teams, onEdit, onDelete }: TeamTableProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();

  function renderActions({ id, name }: TeamWithMembers) {
    return (
      <Group gap="sm" justify="flex-end" wrap="nowrap">
        <Button
          size="xs"
          variant="default"
          flex="none"
          onClick={() => onEdit(id)}
        >
          {t('teams.edit')}
        </Button>
        <RowMenu
          rowName={name}
          items={[
            { action: 'showOnMap', icon: MapIcon, label: t('teams.showOnMap') },
            {
              action: 'delete',
              icon: Trash,
              label: t('teams.removal.action'),
              isDestructive: true,
            },
          ]}
          onSelect={action =>
            action === 'delete'
              ? onDelete(id)
              : void navigate(`/map?team=${id}`)
          }
        />
      </Group>
    );
  }

  const columns: TableColumn<TeamWithMembers>[] = [
    {
      id: 'name',
      header: t('teams.filter.label'),
      width: '36%',
      renderCell: ({ name, members }) => (
        <NameCell
          name={name}
          detail={describeMembers(t, members)}
          icon={UsersRound}
        />
      ),
      getSortValue: team => team.name,
    },
    {
      id: 'members',
      header: t('teams.members'),
      renderCell: team => <MemberAvatars members={team.members} />,
      getSortValue: team => team.members.length,
    },
    createActionColumn(t, renderActions),
  ];

  return (
    <SortableTable
      label={t('teams.title')}
      columns={columns}
      rows={teams}
      getRowKey={team => team.id}
      defaultSort="name"
    />
  );
}
