import { useController } from 'react-hook-form';
import { useTimeZones } from '../../hooks/controllers';
import { t } from '../../locales';
import TextField from '../Form/TextField';
import ListRow from '../ListRow';

const MAX_SUGGESTIONS = 4;

function findSuggestions(timeZones, text) {
    const searchText = text.trim().toLowerCase().replaceAll(' ', '_');
    if (searchText === '' || timeZones.includes(text)) {
        return [];
    }
    return timeZones.filter((timeZone) => timeZone.toLowerCase().includes(searchText)).slice(0, MAX_SUGGESTIONS);
}

/** Suggestions are listed above the input, where the keyboard cannot cover them. */
export default function TimeZoneField() {
    const { data: timeZones = [] } = useTimeZones();
    const { value, onChange } = useController({ name: 'timeZone' }).field;
    return (
        <>
            {findSuggestions(timeZones, value).map((timeZone) => (
                <ListRow key={timeZone} title={timeZone} onPress={() => onChange(timeZone)} />
            ))}
            <TextField
                name="timeZone"
                label={t('systems.timeZone')}
                hint={t('systems.timeZoneHint')}
                selectTextOnFocus
            />
        </>
    );
}
