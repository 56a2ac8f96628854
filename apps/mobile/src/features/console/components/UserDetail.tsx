import type { User } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Facts } from '../../../components/Facts';
import { HeaderButton } from '../../../components/HeaderButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { USER_ACTIONS } from '../domain/userActions';
import { useUserDetail, type UserDetailModel } from '../hooks/useUserDetail';
import { Columns } from './Columns';
import { ConsoleButton } from './ConsoleButton';
import { DeviceRow } from './DeviceRow';
import { ResetPasswordDialog } from './ResetPasswordDialog';
import { ShortList } from './ShortList';
import { UserActionDialog } from './UserActionDialog';

export function UserDetail({ user }: { user: User }): ReactElement {
    const model = useUserDetail(user);
    const { standing, facts, isSelf, devices, dialog, showDialog, open } = model;
    const closeDialog = (): void => showDialog(null);

    const account = (
        <>
            <Section title="Account">
                <Row wrap style={styles.standing}>
                    <Pill {...standing} />
                    {user.status === 'active' && !isSelf && (
                        <ConsoleButton
                            label="Emergency Lock"
                            kind="danger"
                            icon={USER_ACTIONS.lockUser.icon}
                            compact
                            onPress={() => showDialog('lockUser')}
                        />
                    )}
                    {user.status === 'locked' && (
                        <ConsoleButton
                            label="Unlock"
                            icon={USER_ACTIONS.unlockUser.icon}
                            compact
                            onPress={() => showDialog('unlockUser')}
                        />
                    )}
                    {user.status === 'deactivated' && (
                        <ConsoleButton
                            label="Reactivate"
                            icon={USER_ACTIONS.reactivateUser.icon}
                            compact
                            onPress={() => showDialog('reactivateUser')}
                        />
                    )}
                </Row>
                <Facts facts={facts} />
            </Section>
            <Section flush>
                <ListRow
                    icon="folder-key-outline"
                    title="Folder access"
                    detail="Every folder they can reach, and why"
                    chevron
                    onPress={() => open('UserAccess')}
                />
                <ListRow
                    icon="login-variant"
                    title="Login History"
                    detail="When, where and on which device"
                    chevron
                    onPress={() => open('LoginHistory')}
                />
            </Section>
        </>
    );
    const controls = (
        <>
            <Section title="Devices" flush>
                <ShortList
                    source={devices}
                    empty="No device has signed in yet"
                    renderRow={(device) => <DeviceRow device={device} />}
                />
            </Section>
            {isSelf ? (
                <Notice message="This is you. Change your password and second factor in Settings. Only another admin can lock or deactivate you." />
            ) : (
                <Remedies user={user} {...model} />
            )}
        </>
    );
    return (
        <Page
            layout="board"
            icon="account-outline"
            overline="Users"
            title={user.name}
            actions={
                <HeaderButton label="Edit" icon="pencil-outline" kind="secondary" onPress={() => open('EditUser')} />
            }
        >
            <Columns first={account} second={controls} />
            {dialog === 'resetPassword' ? (
                <ResetPasswordDialog user={user} onClose={closeDialog} />
            ) : (
                dialog && <UserActionDialog user={user} action={dialog} onClose={closeDialog} />
            )}
        </Page>
    );
}

function Remedies({ user, online, showDialog }: UserDetailModel & { user: User }): ReactElement {
    return (
        <Section title="Manage" flush>
            <ListRow
                icon="lock-reset"
                title="Reset password"
                detail="Set a temporary one"
                disabled={!online}
                onPress={() => showDialog('resetPassword')}
            />
            {user.hasSecondFactor && (
                <ListRow
                    icon={USER_ACTIONS.resetSecondFactor.icon}
                    title="Reset second factor"
                    detail="For a lost authenticator"
                    disabled={!online}
                    onPress={() => showDialog('resetSecondFactor')}
                />
            )}
            {user.status !== 'deactivated' && (
                <ListRow
                    icon={USER_ACTIONS.deactivateUser.icon}
                    tone="danger"
                    title="Deactivate"
                    detail="For someone who leaves"
                    disabled={!online}
                    onPress={() => showDialog('deactivateUser')}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    standing: { justifyContent: 'space-between' },
});
