import { useNetworkState } from 'expo-network';
import { useState } from 'react';
import { parseEmail, parseNewPassword, parsePassword, parseSignInCode } from '../../common/inputs';
import { PASSWORD_LENGTH } from '../../common/limits';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { showToast } from '../../hooks/feedback';
import { createSubmitHandler, useParsedForm } from '../../hooks/form';
import { useAction } from '../../hooks/resource';
import { authenticateAccount, requestSignInCode } from '../../hooks/session';
import { t } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import FieldError from '../Form/FieldError';
import Form from '../Form/Form';
import TextField from '../Form/TextField';

// A mode with a `code` field first asks for the e-mail address alone, and mails the code to it.
const MODES = {
    password: { action: 'sign-in', parsers: { password: parsePassword } },
    code: { action: 'sign-in', parsers: { code: parseSignInCode } },
    signUp: { action: 'sign-up', parsers: { code: parseSignInCode, password: parseNewPassword } },
    reset: { action: 'reset', parsers: { code: parseSignInCode, password: parseNewPassword } },
};

export default function SignInForm({ mode, initialEmail, onChangeMode }) {
    const { isConnected } = useNetworkState();
    const [codeRecipient, setCodeRecipient] = useState(null);
    const isPasswordMode = mode === 'password';
    const needsCode = !isPasswordMode && codeRecipient === null;
    const parsers = { email: parseEmail, ...(needsCode ? {} : MODES[mode].parsers) };
    const form = useParsedForm({ parsers, values: { email: initialEmail, code: '', password: '' } });
    const { errors, isSubmitting } = form.formState;
    const isOffline = errors.root ? errors.root.type === 'network' : isConnected === false;

    async function sendCode(email) {
        await requestSignInCode(email);
        setCodeRecipient(email);
    }

    const resend = useAction(async () => {
        await sendCode(parseEmail(form.getValues('email')));
        showToast(t('signIn.codeResent'), 'success');
    });
    const submitForm = createSubmitHandler(form, (values) => {
        const credentials = Object.fromEntries(Object.keys(parsers).map((name) => [name, values[name]]));
        return needsCode ? sendCode(values.email) : authenticateAccount(MODES[mode].action, credentials);
    });
    const renderModeButton = (nextMode, variant = 'link') => (
        <Button
            variant={variant}
            height={MIN_TARGET_SIZE}
            label={t(`signIn.modes.${nextMode}.link`)}
            onPress={() => onChangeMode({ mode: nextMode, email: form.getValues('email') })}
        />
    );

    return (
        <Form form={form} onSubmit={submitForm}>
            <TextField
                name="email"
                label={t('signIn.email')}
                hint={needsCode && t('signIn.codeHint')}
                inputMode="email"
                autoComplete="email"
                nextField={Object.keys(parsers)[1]}
                isLastField
            />
            {parsers.code && (
                <TextField
                    name="code"
                    label={t('signIn.code')}
                    hint={t('signIn.codeSent', { email: codeRecipient })}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    nextField={parsers.password && 'password'}
                    isLastField
                />
            )}
            {parsers.password && (
                <TextField
                    name="password"
                    label={t(mode === 'reset' ? 'signIn.newPassword' : 'signIn.password')}
                    hint={!isPasswordMode && t('signIn.passwordHint', PASSWORD_LENGTH)}
                    autoComplete={isPasswordMode ? 'current-password' : 'new-password'}
                    isSecret
                    isLastField
                />
            )}
            <FieldError error={isOffline ? { message: t('signIn.offline') } : errors.root} />
            <Button
                variant="primary"
                label={t(needsCode ? 'signIn.sendCode' : `signIn.modes.${mode}.submit`)}
                isLoading={isSubmitting}
                onPress={submitForm}
            />
            {isPasswordMode && renderModeButton('signUp', 'secondary')}
            <ButtonRow justifyContent="space-around" gap={0}>
                {codeRecipient && (
                    <Button
                        variant="link"
                        height={MIN_TARGET_SIZE}
                        label={t('signIn.resendCode')}
                        isLoading={resend.isPending}
                        onPress={resend.mutate}
                    />
                )}
                {isPasswordMode && renderModeButton('code')}
                {renderModeButton(isPasswordMode ? 'reset' : 'password')}
            </ButtonRow>
        </Form>
    );
}
