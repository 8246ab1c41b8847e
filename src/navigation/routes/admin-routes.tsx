import { AdminScreen } from '../../screens/admin/AdminScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { NoticeEditorScreen } from '../../screens/admin/company/NoticeEditorScreen';
import { TimeZoneScreen } from '../../screens/admin/company/TimeZoneScreen';
import { DeletionQueueScreen } from '../../screens/admin/deletion/DeletionQueueScreen';
import { RejectDeletionScreen } from '../../screens/admin/deletion/RejectDeletionScreen';
import { AddDeviceScreen } from '../../screens/admin/units/AddDeviceScreen';
import { AddUnitScreen } from '../../screens/admin/units/AddUnitScreen';
import { ArchivedUnitListScreen } from '../../screens/admin/units/ArchivedUnitListScreen';
import { ManagedUnitListScreen } from '../../screens/admin/units/ManagedUnitListScreen';
import { ManageUnitScreen } from '../../screens/admin/units/ManageUnitScreen';
import { InvitationCodeScreen } from '../../screens/admin/users/InvitationCodeScreen';
import { InviteUserScreen } from '../../screens/admin/users/InviteUserScreen';
import { ManageUserScreen } from '../../screens/admin/users/ManageUserScreen';
import { UserListScreen } from '../../screens/admin/users/UserListScreen';
import { TeamEditorScreen } from '../../screens/teams/TeamEditorScreen';
import { TeamListScreen } from '../../screens/teams/TeamListScreen';
import { Stack } from '../navigators';

export const adminScreens = (
  <>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="UserList" component={UserListScreen} />
    <Stack.Screen name="InviteUser" component={InviteUserScreen} />
    <Stack.Screen name="InvitationCode" component={InvitationCodeScreen} />
    <Stack.Screen name="ManageUser" component={ManageUserScreen} />
    <Stack.Screen name="ManagedUnitList" component={ManagedUnitListScreen} />
    <Stack.Screen name="ArchivedUnitList" component={ArchivedUnitListScreen} />
    <Stack.Screen name="AddUnit" component={AddUnitScreen} />
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="ManageUnit" component={ManageUnitScreen} />
    <Stack.Screen name="TeamList" component={TeamListScreen} />
    <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
    <Stack.Screen name="DeletionQueue" component={DeletionQueueScreen} />
    <Stack.Screen name="RejectDeletion" component={RejectDeletionScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
  </>
);
