import { TabletIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { useControllers } from '../../hooks/controllers';
import { useEditor } from '../../hooks/editor';
import { useKiosks } from '../../hooks/kiosks';
import { t } from '../../locales';
import { joinParts } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import FormDialog from '../Form/FormDialog';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import Section from '../Section';
import Text from '../Text';
import KioskForm from './KioskForm';

function describePresence({ online, lastSeenAt }) {
    if (online) {
        return t('connection.online');
    }
    return lastSeenAt ? t('account.lastSeen', { time: formatDayAndTime(lastSeenAt) }) : t('account.neverSeen');
}

export default function KiosksSection() {
    const kiosksQuery = useKiosks();
    const { data: controllers = [] } = useControllers();
    const isOffline = useIsOffline();
    const editor = useEditor(kiosksQuery.data);

    function renderKiosk(kiosk) {
        const controller = controllers.find(({ id }) => id === kiosk.controllerId);
        return (
            <ListRow
                key={kiosk.id}
                icon={TabletIcon}
                accent={kiosk.online && !isOffline ? COLORS.success : null}
                title={kiosk.name}
                disabled={isOffline}
                subtitle={joinParts(controller?.name, !isOffline && describePresence(kiosk))}
                onPress={() => editor.open(kiosk)}
            />
        );
    }

    return (
        <Section title={t('account.kiosks')}>
            <QueryState query={kiosksQuery}>
                {(kiosks) =>
                    kiosks.length > 0 ? kiosks.map(renderKiosk) : <Text tone="muted">{t('account.noKiosks')}</Text>
                }
            </QueryState>
            {editor.isOpen && (
                <FormDialog title={editor.item.name} onClose={editor.close}>
                    <KioskForm kiosk={editor.item} onClose={editor.close} />
                </FormDialog>
            )}
        </Section>
    );
}
