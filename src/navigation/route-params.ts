import type { DeviceSource } from '@crewlight/client-core/admin/use-device-form';
import type { RenameTarget } from '@crewlight/client-core/admin/use-rename-form';
import type { Invitation } from '@crewlight/client-core/api/generated-api';
import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import type { TaskFormValues } from '@crewlight/client-core/tasks/use-task-form';
import type { EditedTeam } from '@crewlight/client-core/teams/use-team-form';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Map: undefined;
  Units: undefined;
  Tasks: undefined;
  Chats: undefined;
  MyDay: undefined;
  MyHistory: undefined;
  SettingsTab: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  SignIn: undefined;
  Activation: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  TrackingNotice: undefined;
  AccessLog: undefined;
  DataDeletion: undefined;

  UnitDetail: { unitId: string };
  /** Without `range`, shows today. */
  History: { unitId: string; range?: HistoryRange };
  HistoryUnitPicker: undefined;
  Route: { unitId: string };
  Rename: RenameTarget;

  Conversation: { userId: string };
  NewConversation: undefined;
  GroupMessage: undefined;
  TaskEditor: Partial<TaskFormValues> | undefined;
  TaskDetail: { taskId: string };

  Disclosure: undefined;

  Alerts: undefined;
  AlertSettings: undefined;

  Admin: undefined;
  UserList: undefined;
  InviteUser: undefined;
  InvitationCode: Invitation;
  ManageUser: { userId: string };
  ManagedUnitList: undefined;
  ArchivedUnitList: undefined;
  AddUnit: undefined;
  AddDevice: { source: DeviceSource };
  ManageUnit: { unitId: string };
  TeamList: undefined;
  TeamEditor: { team?: EditedTeam };
  DeletionQueue: undefined;
  RejectDeletion: { requestId: string; subjectName: string };
  AuditLog: undefined;
  TimeZone: undefined;
  NoticeEditor: { noticeText: string | null };
};
