import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../styles/tokens';
import { useIsWide } from '../styles/useIsWide';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Words } from './Words';

interface SheetProps {
    title: string;
    onClose: () => void;
}

/** Within a thumb's reach on a phone, and centred on a wide screen. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
    return (
        <Overlay label={title} position={useIsWide() ? 'center' : 'flex-end'} onClose={onClose}>
            <Row style={styles.head}>
                <Words role="heading" size="heading" numberOfLines={2} style={styles.title}>
                    {title}
                </Words>
                <IconButton label="Close" icon="close" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
            </ScrollView>
        </Overlay>
    );
}

export interface MenuItem {
    label: string;
    icon: IconName;
    onPress: () => void;
    danger?: boolean;
    disabled?: boolean;
}

/** An item that is `false` is one that the user may not use, and is left out. */
export function Menu({ items, ...sheet }: SheetProps & { items: (MenuItem | false)[] }): ReactElement {
    return (
        <Sheet {...sheet}>
            {items.map(
                (item) =>
                    item && (
                        <ListRow
                            key={item.label}
                            title={item.label}
                            icon={item.icon}
                            tone={item.danger ? 'danger' : 'neutral'}
                            disabled={item.disabled}
                            onPress={() => {
                                sheet.onClose();
                                item.onPress();
                            }}
                        />
                    ),
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: 12 },
    title: { flex: 1 },
    content: { gap: space.xxs, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
});
