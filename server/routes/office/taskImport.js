import { getUploadedFile } from '../../forms/fileFields.js';
import { TableError } from '../../services/tables/TableError.js';
import { taskTemplate } from '../../services/taskImport/template.js';
import { sendFile } from './downloads.js';
import { FILE, NO_INPUT, objectSchema, STRING } from './schemas.js';

function groupRows(rows) {
  const validRows = rows.filter(({ problems }) => problems.length === 0);
  return {
    invalidRows: rows.filter(({ problems }) => problems.length > 0),
    duplicateRows: validRows.filter(({ isDuplicate }) => isDuplicate),
    newRows: validRows.filter(({ isDuplicate }) => !isDuplicate),
  };
}

const renderFileError = (reply, key, errorValues) =>
  reply.code(400).renderPage('tasks/import', { errors: { file: key }, errorValues });

export default async function taskImportRoutes(app) {
  const { taskImport } = app.services;

  async function parseFile(company, file) {
    const { rows, ignoredHeadings } = await taskImport.preview(company, file);
    return { ...groupRows(rows), ignoredHeadings };
  }

  app.setErrorHandler(async (error, request, reply) => {
    if (!(error instanceof TableError)) throw error;
    return renderFileError(reply, error.key, error.values);
  });

  app.get('/tasks/import', { schema: NO_INPUT }, (request, reply) => reply.renderPage('tasks/import'));

  app.get('/tasks/template.xlsx', { schema: NO_INPUT }, async ({ t }, reply) =>
    sendFile(reply, `${t('taskImport.templateName')}.xlsx`, await taskTemplate(t)),
  );

  // The preview embeds the file in its form, so the server stores nothing until the user confirms.
  app.post('/tasks/import', { schema: { body: objectSchema({ file: FILE }) } }, async ({ body, company }, reply) => {
    const file = getUploadedFile(body.file);
    if (!file) return renderFileError(reply, 'taskImport.noFile');
    const preview = await parseFile(company, file);
    return reply.renderPage('tasks/preview', { ...preview, encodedFile: file.toString('base64url') });
  });

  app.post(
    '/tasks/import/save',
    {
      schema: { body: objectSchema({ encodedFile: STRING }, ['encodedFile']) },
      bodyLimit: 2 * app.config.limits.taskFileBytes,
    },
    async ({ body, company }, reply) => {
      const { newRows } = await parseFile(company, Buffer.from(body.encodedFile, 'base64url'));
      const newTasks = newRows.map(({ task }) => task);
      const { created } = await taskImport.save(company, newTasks);
      return reply.redirectTo('/office/tasks', { key: 'taskImport.done', values: { count: created } });
    },
  );
}
