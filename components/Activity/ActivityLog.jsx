import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { HistoryIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useActivity } from '../../hooks/activity';
import { useIsOffline } from '../../hooks/connection';
import { t } from '../../locales';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import { SCROLL_FOCUS_PROPS } from '../ScrollArea';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import ActivityRow from './ActivityRow';

const FILTERS = ['all', 'heat'];

export default function ActivityLog() {
    const [filter, setFilter] = useState('all');
    const activityQuery = useActivity({ heatOnly: filter === 'heat' });
    const isOffline = useIsOffline();
    const { hasNextPage, isFetchingNextPage, fetchNextPage } = activityQuery;

    const renderEntries = (entries) => (
        <FlatList
            {...SCROLL_FOCUS_PROPS}
            data={entries}
            renderItem={({ item }) => <ActivityRow entry={item} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
                <EmptyState icon={HistoryIcon} title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />
            }
            ListFooterComponent={
                hasNextPage ? (
                    <Button
                        label={t('activity.showOlder')}
                        isLoading={isFetchingNextPage}
                        disabled={isOffline}
                        onPress={fetchNextPage}
                    />
                ) : null
            }
        />
    );

    return (
        <Section icon={HistoryIcon} title={t('activity.logTitle')} isFullHeight>
            <SegmentedControl
                label={t('activity.filter')}
                options={FILTERS.map((value) => ({ value, label: t(`activity.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            <QueryState query={activityQuery}>{renderEntries}</QueryState>
        </Section>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, gap: SPACING.sm },
});
