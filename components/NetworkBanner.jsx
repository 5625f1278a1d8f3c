import { OfflineIcon } from '../constants/icons';
import { useIsOffline } from '../hooks/connection';
import { t } from '../locales';
import Banner from './Banner';

export default function NetworkBanner() {
    return (
        useIsOffline() && (
            <Banner icon={OfflineIcon} title={t('connection.networkTitle')} detail={t('connection.networkDetail')} />
        )
    );
}
