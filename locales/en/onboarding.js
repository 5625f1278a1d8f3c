export const signIn = {
    tagline: 'Your pool and spa, on the wall and in your pocket.',
    deviceModeLabel: 'Use this device as',
    deviceModes: { kiosk: 'Wall panel', phone: 'Phone' },
    modes: {
        password: { title: 'Sign in', submit: 'Sign in', link: 'Back to sign in' },
        code: { title: 'Sign in with a code', submit: 'Sign in', link: 'Use a code' },
        signUp: { title: 'Create your account', submit: 'Create account', link: 'Create an account' },
        reset: { title: 'Reset your password', submit: 'Set password', link: 'Forgot password' },
    },
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least %{min} characters.',
    code: 'Code',
    codeHint: 'We will e-mail you a six-digit code.',
    codeSent: 'Sent to %{email}. It works for 10 minutes.',
    sendCode: 'Send code',
    resendCode: 'Send again',
    codeResent: 'A new code is on its way.',
    offline: 'Connect to the internet to sign in.',
};

export const subscription = {
    title: 'Subscription',
    planName: 'Lanai Wall Panel plan',
    checking: 'Checking your subscription',
    required: 'The wall panel needs an active subscription. There is no free trial.',
    unconfirmed: 'Your subscription could not be checked for 24 hours. The panel returns when it is back online.',
    features: {
        panel: { title: 'Always-on control', subtitle: 'Pool, spa, lights and scenes on one screen' },
        heat: { title: 'Smart heat', subtitle: 'Warm at the time you choose' },
        guests: { title: 'Guest PINs', subtitle: 'For family, visitors and pool service' },
    },
    subscribe: 'Subscribe',
    restore: 'Restore',
    active: 'Active',
    paidUntil: 'Until %{date}',
    endedOn: 'Ended %{date}',
    none: 'Not subscribed',
    phoneHint: 'Wall panels need a subscription. This phone and your schedules work without one.',
};

export const link = {
    title: 'Choose your pool system',
    message: 'This panel will control the one you pick. You then set the owner PIN.',
    empty: 'No pool system on this account; add it in the companion app',
};
