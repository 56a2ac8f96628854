import { RIGHT_LABELS, type Right } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Overlay } from '../../../components/Overlay';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Segmented } from '../../../components/Segmented';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';
import { choicesOf } from '../domain/choices';
import { matchingPrincipals, principalsOf, type Principal } from '../domain/members';
import { combined, useGroups } from '../hooks/companyLists';
import { useUserList } from '../hooks/userLists';
import type { Membership } from '../hooks/useSharedFolderForm';
import { ShortList } from './ShortList';

/** Adds any number of groups and users with one right. The search and the buttons stay put while the list scrolls. */
export function MemberPicker({ rights, setRight, onClose }: Membership & { onClose: () => void }): ReactElement {
    const [search, setSearch] = useState('');
    const [right, chooseRight] = useState<Right>('view');
    const [chosen, setChosen] = useState<Principal[]>([]);
    const groups = useGroups();
    const users = useUserList(search);
    const candidates =
        groups.rows &&
        users.rows &&
        [...matchingPrincipals(principalsOf(groups.rows, []), search), ...principalsOf([], users.rows)].filter(
            ({ id, hasLeft }) => !hasLeft && !rights.has(id),
        );

    function candidateRow(candidate: Principal): ReactElement {
        const { name, detail, icon, tone } = candidate;
        const others = chosen.filter(({ id }) => id !== candidate.id);
        const checked = others.length < chosen.length;
        const toggle = (): void => setChosen(checked ? others : [...chosen, candidate]);
        return <ListRow title={name} {...{ detail, icon, tone, checked }} onPress={toggle} />;
    }

    function add(): void {
        setRight(chosen, right);
        onClose();
    }

    return (
        <Overlay label="Add members" position="center" onClose={onClose}>
            <View style={styles.band}>
                <Words role="heading" size="heading">
                    Add members
                </Words>
                <SearchField label="Search groups and users" value={search} onChange={setSearch} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" style={styles.list}>
                <ShortList
                    source={{ ...combined([groups, users], candidates), loadMore: users.loadMore }}
                    empty={search ? 'No group or user matches' : 'Every group and user is already a member'}
                    renderRow={candidateRow}
                />
            </ScrollView>
            <View style={styles.band}>
                <Segmented label="Right" choices={choicesOf(RIGHT_LABELS)} value={right} onChange={chooseRight} />
                <Row>
                    <Button label="Cancel" kind="secondary" compact grow onPress={onClose} />
                    <Button
                        label={`Add ${chosen.length || ''}`.trim()}
                        compact
                        grow
                        disabled={chosen.length === 0}
                        onPress={add}
                    />
                </Row>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    band: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 12 },
    list: { height: 340, paddingHorizontal: space.sm },
});
