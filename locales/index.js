import { I18n } from 'i18n-js';
import { account, settings } from './en/account';
import { activity, alerts } from './en/activity';
import { common, errors, navigation } from './en/common';
import { connection } from './en/connection';
import { equipment, home } from './en/equipment';
import { guests } from './en/guests';
import { heat } from './en/heat';
import { favourites, lock, pin } from './en/lockScreen';
import { link, signIn, subscription } from './en/onboarding';
import { scenes } from './en/scenes';
import { systems } from './en/systems';

const i18n = new I18n({
    en: {
        account,
        activity,
        alerts,
        common,
        connection,
        equipment,
        errors,
        favourites,
        guests,
        heat,
        home,
        link,
        lock,
        navigation,
        pin,
        scenes,
        settings,
        signIn,
        subscription,
        systems,
    },
});

export function t(key, values) {
    return i18n.t(key, values);
}
