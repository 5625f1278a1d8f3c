import { z } from 'zod';
import { parseEmail, parseSignInCode } from '../../common/inputs.js';
import { OWNER, PUBLIC } from './access.js';
import { createTextField, newPasswordField, passwordField, withErrorCode } from './fields.js';

const emailField = createTextField(parseEmail);
const codeField = createTextField(parseSignInCode);

const setPasswordRoute = {
    tokenKinds: PUBLIC,
    body: z.object({ email: emailField, code: codeField, password: newPasswordField }),
    handle: ({ accounts }, { body }) => accounts.setPasswordWithCode(body),
};

export const authRoutes = {
    'POST /auth/code': {
        tokenKinds: PUBLIC,
        status: 202,
        body: z.object({ email: emailField }),
        handle: ({ signInCodes }, { body }) => signInCodes.sendCode(body.email),
    },
    'POST /auth/sign-up': setPasswordRoute,
    'POST /auth/reset': setPasswordRoute,
    'POST /auth/sign-in': {
        tokenKinds: PUBLIC,
        body: z
            .object({ email: emailField, password: passwordField.optional(), code: codeField.optional() })
            .refine(({ password, code }) => password || code, withErrorCode('password_required', ['password'])),
        handle: ({ accounts }, { body }) => accounts.signIn(body),
    },
    'POST /auth/sign-out': {
        tokenKinds: OWNER,
        allowsLapsed: true,
        handle: ({ removals }, { principal }) => removals.signOut(principal),
    },
};
