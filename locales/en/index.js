import backup from './backup.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import companies from './companies.json' with { type: 'json' };
import customers from './customers.json' with { type: 'json' };
import editor from './editor.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import history from './history.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import pdf from './pdf.json' with { type: 'json' };
import report from './report.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import signing from './signing.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import validation from './validation.json' with { type: 'json' };

export default {
  backup,
  common,
  companies,
  customers,
  editor,
  errors,
  history,
  home,
  pdf,
  report,
  settings,
  signing,
  sync,
  validation,
};
