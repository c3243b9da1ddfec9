export const PLATFORM_APPEARANCES = {
  woocommerce: {icon: 'wordpress', tone: 'violet'},
  shopify: {icon: 'shopping', tone: 'green'},
};
