import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { Button, IconButton } from '../../../components/Button';
import { useIsWide } from '../../../styles/useIsWide';

export function SearchButton(): ReactElement {
    const navigation = useAppNavigation();
    const button = { label: 'Search', icon: 'magnify', onPress: () => navigation.navigate('Search') } as const;
    return useIsWide() ? <Button {...button} kind="quiet" compact /> : <IconButton {...button} />;
}
