import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Unit } from '../../../../domain/organisation/Unit';
import {
  Button,
  ErrorNotice,
  Icon,
  PagedList,
  Spinner,
  Touchable,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useNameSearch } from '../../../hooks/admin/useNameSearch';
import { buildChildUnitSearch } from '../../../repositories/organisation/unitRepository';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { UnitRow } from './UnitRow';

/** Deeper levels are not indented further, so that names keep their width on a phone. */
const MAX_INDENTED_DEPTH = 6;

interface Expansion {
  isExpanded(unit: Unit): boolean;
  toggleUnit(unit: Unit): void;
}

interface NodeProps {
  unit: Unit;
  expansion: Expansion;
}

/** Mounted only while its parent is expanded, so a level loads when it opens. */
function ChildNodes({ unit: parent, expansion }: NodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useNameSearch(buildChildUnitSearch(parent.id));
  return (
    <View style={parent.path.length <= MAX_INDENTED_DEPTH && styles.children}>
      {list.items.map(unit => (
        <UnitNode
          key={unit.id}
          unit={unit}
          expansion={expansion}
          showsSite={unit.siteId !== parent.siteId}
        />
      ))}
      {list.isLoading && (
        <View style={styles.marker}>
          <Spinner />
        </View>
      )}
      <ErrorNotice error={list.error} onRetry={list.refresh} />
      {list.hasMore && list.loadMore && (
        <Button
          variant="text"
          label={t('list.loadMore')}
          busy={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}

function UnitNode({
  unit,
  expansion,
  showsSite,
}: NodeProps & { showsSite: boolean }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const hasChildren = unit.childCount > 0;
  const isExpanded = hasChildren && expansion.isExpanded(unit);
  return (
    <>
      <View style={styles.node}>
        {hasChildren ? (
          <Touchable
            aria-label={t('units.childUnits', { name: unit.name })}
            aria-expanded={isExpanded}
            onPress={() => expansion.toggleUnit(unit)}
            style={styles.marker}
          >
            <Icon
              name={isExpanded ? 'minus-box-outline' : 'plus-box-outline'}
              size="lg"
              color="brand"
            />
          </Touchable>
        ) : (
          <View style={styles.marker}>
            <Icon name="circle-small" size="lg" color="muted" />
          </View>
        )}
        <View style={styles.row}>
          <UnitRow unit={unit} showsSite={showsSite} />
        </View>
      </View>
      {isExpanded && <ChildNodes unit={unit} expansion={expansion} />}
    </>
  );
}

export function UnitTree() {
  const { t } = useTranslation('admin');
  const hasSeveralSites = useSession().user.siteIds.length > 1;
  const roots = useNameSearch(buildChildUnitSearch(null));
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>(
    {},
  );
  const isOnlyRoot = (unit: Unit) =>
    unit.parentUnitId === null && roots.items.length === 1;
  const isExpanded = (unit: Unit) =>
    isExpandedById[unit.id] ?? isOnlyRoot(unit);
  const expansion: Expansion = {
    isExpanded,
    toggleUnit: unit =>
      setIsExpandedById({ ...isExpandedById, [unit.id]: !isExpanded(unit) }),
  };
  return (
    <PagedList
      flush
      hasFloatingButton
      list={roots}
      getKey={unit => unit.id}
      renderItem={unit => (
        <UnitNode
          unit={unit}
          expansion={expansion}
          showsSite={hasSeveralSites}
        />
      )}
      empty={{
        icon: 'sitemap-outline',
        title: t('units.emptyTitle'),
        message: t('units.emptyMessage'),
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  node: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  children: {
    marginStart: sizes.touchTarget / 2,
    borderStartWidth: sizes.border,
    borderColor: colors.border,
  },
}));
