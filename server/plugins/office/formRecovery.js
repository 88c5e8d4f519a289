import fastifyPlugin from 'fastify-plugin';
import { toRetainedValues } from '../../forms/fileFields.js';

const parseForm = (encodedForm) => Object.fromEntries(new URLSearchParams(encodedForm));

/**
 * Preserves a form that is submitted after its session has ended. The sign-in page carries its values as the URL-encoded
 * `pendingForm`, and GET on the form's URL then shows them. Nothing is saved until the user submits the form again.
 */
export default fastifyPlugin(async (app) => {
  function unsignCompanyId({ _company } = {}) {
    const { valid, value } = app.unsignCookie(String(_company));
    return valid ? value : null;
  }

  /** The id of the company that the submitted form was rendered for, or null. */
  app.decorateRequest('getFormCompanyId', function () {
    return unsignCompanyId(this.body);
  });

  app.decorate('getPendingFormCompanyId', (pendingForm) => unsignCompanyId(parseForm(pendingForm)));

  app.decorateReply('redirectToPendingForm', function (url, pendingForm) {
    this.request.session.recovery = { url, pendingForm };
    return this.redirectTo(url, { key: 'signIn.formRestored', tone: 'warning' });
  });

  app.decorateReply('recoverForm', async function () {
    const { body, company, url } = this.request;
    const pendingForm = new URLSearchParams(await toRetainedValues(body)).toString();
    if (company?.id === this.request.getFormCompanyId()) return this.redirectToPendingForm(url, pendingForm);
    return this.code(401).renderPage('signIn', { values: { returnTo: url, pendingForm } });
  });

  app.decorateRequest('recoveredValues', null);
  app.addHook('onRequest', async (request) => {
    const { recovery } = request.session;
    if (request.method !== 'GET' || recovery?.url !== request.url) return;
    delete request.session.recovery;
    request.recoveredValues = parseForm(recovery.pendingForm);
  });
});
