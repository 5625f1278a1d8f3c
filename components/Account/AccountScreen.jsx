import { router } from 'expo-router';
import { ActivityIcon, StarIcon } from '../../constants/icons';
import { useAccountSettings } from '../../hooks/account';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import Screen from '../Screen';
import ScrollPage from '../ScrollPage';
import Section from '../Section';
import EquipmentRow from '../Settings/EquipmentRow';
import KiosksSection from './KiosksSection';
import PreferencesSection from './PreferencesSection';
import SignInSection from './SignInSection';
import SubscriptionSection from './SubscriptionSection';
import SystemsSection from './SystemsSection';

export default function AccountScreen() {
    const { controller } = useStatus();
    const { query, settings, updateSettings } = useAccountSettings();
    return (
        <Screen title={t('navigation.account')}>
            <ScrollPage>
                {controller && (
                    <Section title={controller.name}>
                        <ListRow
                            icon={StarIcon}
                            title={t('navigation.favourites')}
                            subtitle={t('account.favouritesHint')}
                            onPress={() => router.push('/phone/favourites')}
                        />
                        <ListRow
                            icon={ActivityIcon}
                            title={t('navigation.activity')}
                            subtitle={t('account.activityHint')}
                            onPress={() => router.push('/phone/activity')}
                        />
                        <EquipmentRow />
                    </Section>
                )}
                <SystemsSection />
                <KiosksSection />
                <SubscriptionSection />
                <QueryState query={query}>
                    {() => <PreferencesSection settings={settings} updateSettings={updateSettings} />}
                </QueryState>
                <SignInSection email={settings.email} />
            </ScrollPage>
        </Screen>
    );
}
