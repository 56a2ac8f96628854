import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { ScreenName } from '../feature';

export type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

export function useAppNavigation(): StackNavigationProp<ParamList> {
    return useNavigation<StackNavigationProp<ParamList>>();
}

export function useParams<Name extends ScreenName>(): ScreenParams[Name] {
    return useRoute<RouteProp<ParamList, Name>>().params as ScreenParams[Name];
}
