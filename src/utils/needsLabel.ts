/** The visible and spoken names of a control that opens the filters. */
export function formatNeedsLabels(needCount: number): {label: string; accessibleLabel: string} {
  return needCount === 0
    ? {label: 'My needs', accessibleLabel: 'My needs and filters'}
    : {
        label: `My needs · ${needCount}`,
        accessibleLabel: `My needs and filters, ${needCount} selected`,
      };
}
