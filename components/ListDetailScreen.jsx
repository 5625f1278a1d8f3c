import { StyleSheet, View } from 'react-native';
import { PlusIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { useIsOffline } from '../hooks/connection';
import { useCreateParam } from '../hooks/editor';
import { useLayout } from '../hooks/layout';
import { t } from '../locales';
import Button from './Button';
import Card from './Card';
import Columns from './Columns';
import EmptyState from './EmptyState';
import FormDialog from './Form/FormDialog';
import IconButton from './IconButton';
import PoolState from './PoolState';
import QueryState from './QueryState';
import Screen from './Screen';
import ScrollPage from './ScrollPage';
import StatusBanners from './StatusBanners';

/**
 * A list and the `form` that edits its items: side by side on a tablet, and with the form in a sheet on a phone.
 * `texts` is the area's `list` locale object. `needsPool` marks items that belong to the current pool system.
 */
export default function ListDetailScreen({
    texts,
    icon,
    accent,
    query,
    editor,
    canCreate = true,
    needsPool = false,
    renderItem,
    form,
}) {
    const { isWide } = useLayout();
    const createProps = { label: texts.create, disabled: useIsOffline() || !canCreate, onPress: editor.open };
    const formTitle = editor.item ? texts.edit : texts.create;
    useCreateParam(editor.open);

    function renderContent(items) {
        const list = (
            <ScrollPage>
                {items.map(renderItem)}
                {items.length === 0 && (
                    <EmptyState
                        icon={icon}
                        accent={accent}
                        title={texts.emptyTitle}
                        message={canCreate ? texts.emptyMessage : texts.cannotCreate}
                    >
                        {canCreate && !editor.isOpen && (
                            <Button {...createProps} variant="primary" label={t('common.createOne')} />
                        )}
                    </EmptyState>
                )}
            </ScrollPage>
        );
        if (!isWide || (items.length === 0 && !editor.isOpen)) {
            return (
                <>
                    {list}
                    {editor.isOpen && (
                        <FormDialog title={formTitle} onClose={editor.close}>
                            {form}
                        </FormDialog>
                    )}
                </>
            );
        }
        return (
            <Columns>
                <View style={styles.list}>{list}</View>
                <Card
                    isFullHeight
                    role="region"
                    aria-label={editor.isOpen ? formTitle : texts.selectTitle}
                    style={styles.detail}
                    contentStyle={styles.detailContent}
                >
                    {editor.isOpen ? (
                        form
                    ) : (
                        <EmptyState icon={icon} title={texts.selectTitle} message={texts.emptyMessage} />
                    )}
                </Card>
            </Columns>
        );
    }

    const content = <QueryState query={query}>{renderContent}</QueryState>;
    return (
        <Screen
            title={texts.title}
            banners={needsPool ? <StatusBanners /> : undefined}
            action={
                isWide ? (
                    <Button icon={PlusIcon} {...createProps} />
                ) : (
                    <IconButton icon={PlusIcon} style={styles.createButton} {...createProps} />
                )
            }
        >
            {needsPool ? <PoolState>{content}</PoolState> : content}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { flex: 5 },
    detail: { flex: 8 },
    detailContent: { padding: 20 },
    createButton: { backgroundColor: COLORS.selection },
});
