import type { JSX } from 'react';

import { Icon } from '../../../components/Icon';
import { StatusBadge } from '../../../components/StatusBadge';
import {
  type Exhibitor,
  formatLocation,
  TYPE_LABELS,
} from '../exhibitorFields';
import { ExhibitorLogo } from '../ExhibitorLogo';
import type { SortKey } from './exhibitorQuery';
import classes from './ExhibitorTable.module.css';
import { useAttendance } from './useAttendance';

interface ExhibitorTableProps {
  exhibitors: Exhibitor[];
  /** The number of listed exhibitors by booth id. */
  occupantCounts: Record<string, number>;
  sortKey: SortKey;
  onSort: (sortKey: SortKey) => void;
  onEdit: (exhibitor: Exhibitor) => void;
  onMove: (exhibitor: Exhibitor) => void;
}

function describeExhibitor(exhibitor: Exhibitor): string {
  const type = exhibitor.type === 'other' ? '' : TYPE_LABELS[exhibitor.type];
  return [type, formatLocation(exhibitor)].filter(Boolean).join(' · ');
}

/** Uses plain elements, because every keystroke in the search field replaces the rows. */
export function ExhibitorTable({
  exhibitors,
  occupantCounts,
  sortKey,
  onSort,
  onEdit,
  onMove,
}: ExhibitorTableProps): JSX.Element {
  const { pendingId, toggleNoShow } = useAttendance();

  const renderSortHeader = (key: SortKey, label: string): JSX.Element => (
    <th aria-sort={sortKey === key ? 'ascending' : undefined}>
      <button
        type="button"
        className={classes.sortButton}
        onClick={() => onSort(key)}
      >
        {label}
        <Icon
          name={sortKey === key ? 'arrow-down' : 'swap-vertical'}
          size={13}
        />
      </button>
    </th>
  );

  const renderAction = (
    label: string,
    exhibitor: Exhibitor,
    onClick: (exhibitor: Exhibitor) => void,
  ): JSX.Element => (
    <button
      type="button"
      className={classes.action}
      aria-label={`${label}: ${exhibitor.name}`}
      disabled={pendingId === exhibitor.id}
      onClick={() => onClick(exhibitor)}
    >
      {label}
    </button>
  );

  const renderBooth = ({
    isWithdrawn,
    boothId,
    boothLabel,
  }: Exhibitor): JSX.Element => {
    if (isWithdrawn) {
      return <StatusBadge tone="danger">No-show</StatusBadge>;
    }
    if (!boothId) {
      return <span className={classes.detail}>No booth</span>;
    }
    return (
      <>
        <span className={classes.booth}>{boothLabel}</span>
        {occupantCounts[boothId]! > 1 && (
          <span className={classes.detail}> shared</span>
        )}
      </>
    );
  };

  return (
    <table className={classes.table} aria-label="Exhibitors">
      <colgroup>
        <col />
        <col className={classes.boothColumn} />
      </colgroup>
      <thead>
        <tr>
          {renderSortHeader('name', 'Exhibitor')}
          {renderSortHeader('boothLabel', 'Booth')}
          <th className={classes.subjects}>Subjects</th>
          <th className={classes.actions}>Actions</th>
        </tr>
      </thead>
      <tbody>
        {exhibitors.map(exhibitor => (
          <tr key={exhibitor.id} data-withdrawn={exhibitor.isWithdrawn}>
            <td>
              <div className={classes.identity}>
                <ExhibitorLogo url={exhibitor.logoUrl} />
                <div>
                  <div className={classes.name}>{exhibitor.name}</div>
                  <div className={classes.detail}>
                    {describeExhibitor(exhibitor)}
                  </div>
                </div>
              </div>
            </td>
            <td>{renderBooth(exhibitor)}</td>
            <td className={classes.subjects}>
              {exhibitor.subjects.join(', ')}
            </td>
            <td className={classes.actions}>
              {exhibitor.isWithdrawn ? (
                renderAction('List again', exhibitor, toggleNoShow)
              ) : (
                <>
                  {renderAction('Edit', exhibitor, onEdit)}
                  {renderAction('Move', exhibitor, onMove)}
                  {renderAction('No-show', exhibitor, toggleNoShow)}
                </>
              )}
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
