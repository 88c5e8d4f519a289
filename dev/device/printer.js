import { CSS_PAGE_MARGIN } from '../../src/services/device/paper.js';

export default {
  cssPageMargin: CSS_PAGE_MARGIN,

  async toPdf(html) {
    const response = await fetch('/_host/print', {
      method: 'POST',
      headers: { 'Content-Type': 'text/html' },
      body: html,
    });
    if (!response.ok) throw new Error(await response.text());
    return URL.createObjectURL(await response.blob());
  },
};
