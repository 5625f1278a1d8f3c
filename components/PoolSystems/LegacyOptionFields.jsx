import { useController, useWatch } from 'react-hook-form';
import { LEGACY_KEY_FRAMES, LEGACY_OUTPUTS } from '../../common/enums';
import { t } from '../../locales';
import ChipGroup from '../Form/ChipGroup';
import PickerField from '../Form/PickerField';
import ToggleField from '../Form/ToggleField';
import Text from '../Text';

function getOutputLabel(output) {
    const [, kind, number] = /^(\D+)(\d*)$/.exec(output);
    return t(`systems.outputNames.${kind}`, { number });
}

export default function LegacyOptionFields() {
    const isRs485 = /^\s*rs485/i.test(useWatch({ name: 'address' }));
    const { value: outputs, onChange: setOutputs } = useController({ name: 'options.outputs' }).field;
    return (
        <>
            <ToggleField name="options.hasSpa" label={t('systems.hasSpa')} />
            {isRs485 && (
                <>
                    <Text tone="muted">{t('systems.outputs')}</Text>
                    <ChipGroup
                        label={t('systems.outputs')}
                        options={LEGACY_OUTPUTS.map((value) => ({ value, label: getOutputLabel(value) }))}
                        values={outputs}
                        columnCount={4}
                        onChange={setOutputs}
                    />
                    <PickerField
                        name="options.keyFrame"
                        label={t('systems.keyFrame')}
                        options={LEGACY_KEY_FRAMES.map((value) => ({ value, label: t(`systems.keyFrames.${value}`) }))}
                    />
                    <Text variant="caption" tone="muted">
                        {t('systems.keyFrameHint')}
                    </Text>
                </>
            )}
        </>
    );
}
