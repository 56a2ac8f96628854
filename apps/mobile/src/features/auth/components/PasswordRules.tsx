import { historyRule, passwordRules, type PasswordPolicy } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { colors, space } from '../../../styles/tokens';

const MARKS = {
    met: { icon: 'check-circle', color: 'success' },
    'not met': { icon: 'circle-outline', color: 'secondary' },
    'checked when you save': { icon: 'history', color: 'secondary' },
} as const;

interface PasswordRulesProps {
    policy: PasswordPolicy;
    password: string;
    /** Adds the history rule, for an account that already has a password. */
    withHistory?: boolean;
}

export function PasswordRules({ policy, password, withHistory }: PasswordRulesProps): ReactElement {
    return (
        <View role="list" aria-label="Rules" style={styles.rules}>
            {passwordRules(policy, password).map(({ text, met }) => (
                <Rule key={text} text={text} state={met ? 'met' : 'not met'} />
            ))}
            {withHistory && <Rule text={historyRule(policy)} state="checked when you save" />}
        </View>
    );
}

function Rule({ text, state }: { text: string; state: keyof typeof MARKS }): ReactElement {
    const { icon, color } = MARKS[state];
    return (
        <Row accessible role="listitem" aria-label={`${text}: ${state}`}>
            <Icon name={icon} size={18} color={colors[color]} />
            <Words size="label" color={color} style={styles.text}>
                {text}
            </Words>
        </Row>
    );
}

const styles = StyleSheet.create({
    rules: { gap: space.xs, paddingHorizontal: space.sm },
    text: { flex: 1 },
});
