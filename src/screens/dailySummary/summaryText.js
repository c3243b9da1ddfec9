import {formatMoney} from '../../domain/money';
import {i18n} from '../../i18n';
import {formatDate, formatTime} from '../../i18n/dates';

const translateText = (key, values) =>
  i18n.t(`dashboard.dailySummary.${key}`, values);

export function getMemberName(member) {
  return member.name ?? translateText('onlineOrders');
}

/** `difference` is the counted cash minus the expected cash. */
export function describeDifference(difference, currency) {
  if (difference === 0) {
    return translateText('drawer.balanced');
  }
  return translateText(difference < 0 ? 'drawer.short' : 'drawer.over', {
    amount: formatMoney(Math.abs(difference), currency),
  });
}

/** Returns the `{label, amount}` terms whose sum is the expected cash. */
export function listDrawerLines({openingFloat, cashSales, cashRefunds}) {
  return [
    {label: translateText('drawer.openingFloat'), amount: openingFloat},
    {label: translateText('drawer.cashSales'), amount: cashSales},
    cashRefunds > 0 && {
      label: translateText('drawer.cashRefunds'),
      amount: -cashRefunds,
    },
  ].filter(Boolean);
}

const formatLine = (label, amount, currency) =>
  `${label}: ${formatMoney(amount, currency)}`;

function listCountLines(drawer, currency) {
  if (drawer.countedCash === null) {
    return [];
  }
  const label = translateText('drawer.counted');
  return [
    `${formatLine(label, drawer.countedCash, currency)} (${describeDifference(drawer.difference, currency)})`,
    translateText('drawer.countedBy', {
      name: drawer.countedByName,
      time: formatTime(drawer.countedAt, 'd MMM, h:mm aaa'),
    }),
  ];
}

/** Returns paragraphs, each an array of lines, or false if the day has nothing for it. */
function listCurrencyParagraphs(figures) {
  const {currency, saleCount, refundCount, cashDrawer} = figures;
  const formatTakings = (label, row) =>
    `${formatLine(label, row.takings, currency)} (${translateText('saleCount', {count: row.saleCount})})`;
  return [
    [
      formatLine(
        translateText('takingsIn', {count: saleCount, currency}),
        figures.takings,
        currency,
      ),
    ],
    saleCount > 0 && [
      translateText('byMethod'),
      ...figures.paymentMethods
        .filter(row => row.saleCount > 0)
        .map(row =>
          formatTakings(
            i18n.t(`common.paymentMethods.${row.paymentMethod}`),
            row,
          ),
        ),
    ],
    saleCount > 0 && [
      translateText('byStaff'),
      ...figures.members.map(row => formatTakings(getMemberName(row), row)),
    ],
    refundCount > 0 && [
      formatLine(translateText('refunds'), -figures.refunds, currency),
      formatLine(translateText('netTakings'), figures.netTakings, currency),
    ],
    [
      translateText('drawer.title'),
      ...listDrawerLines(cashDrawer).map(({label, amount}) =>
        formatLine(label, amount, currency),
      ),
      formatLine(
        translateText('drawer.expected'),
        cashDrawer.expectedCash,
        currency,
      ),
      ...listCountLines(cashDrawer, currency),
    ],
  ];
}

/** Returns a `DailySummary` as plain text, with every currency. */
export function buildSummaryText(summary, {businessName, unsyncedSaleCount}) {
  return [
    [
      `${businessName} · ${translateText('title')}`,
      formatDate(summary.date, 'EEEE, d MMMM yyyy'),
    ],
    unsyncedSaleCount > 0 && [
      translateText('unsynced.title', {count: unsyncedSaleCount}),
    ],
    ...summary.currencies.flatMap(listCurrencyParagraphs),
  ]
    .filter(Boolean)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
