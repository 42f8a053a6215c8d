import { ONE_TIME_CODE_LENGTH } from '@leeway/domain';
import { Router, urlencoded } from 'express';

import { deleteAccount } from '../account/deleteAccount.js';
import { codeRequestSchema, codeVerificationSchema } from '../auth/schemas.js';
import { createErrorHandler } from '../http/errorHandler.js';
import { renderPage } from './renderPage.js';

const PURPOSE = 'deleteAccount';
const MAX_FORM_SIZE = '2kb';

const UNAVAILABLE_MESSAGE = 'Something went wrong on our side. Please try again in a moment.';
const EMAIL_ERROR_MESSAGES = {
  invalid_input: 'Check your email address and try again.',
  body_too_large: 'That email address is too long.',
  rate_limited: 'You’ve asked for several codes. Please try again in an hour.',
};
const CODE_ERROR_MESSAGES = {
  invalid_input: `Enter the ${ONE_TIME_CODE_LENGTH} digits from the email.`,
  body_too_large: 'That code is too long.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'There have been too many wrong codes. Please try again tomorrow.',
};

function sendPage(response, templateName, view) {
  response.send(
    renderPage(templateName, {
      pageId: 'delete-account',
      title: 'Delete your account',
      codeLength: ONE_TIME_CODE_LENGTH,
      ...view,
    }),
  );
}

/** Returns the web flow with which a member deletes their account without the app. */
export function createDeletionPageRouter({ logger, oneTimeCodes, signingSecret }) {
  const router = Router();
  const parseForm = urlencoded({ limit: MAX_FORM_SIZE });

  /** Returns error middleware that shows the submitted form again, with a message. */
  function createFormErrorHandler(templateName, messagesByCode) {
    return createErrorHandler(logger, ({ code }, request, response) => {
      const email = typeof request.body?.email === 'string' ? request.body.email : '';
      const errorMessage = messagesByCode[code] ?? UNAVAILABLE_MESSAGE;
      sendPage(response, templateName, { email, errorMessage });
    });
  }

  router.get('/delete-account', (request, response) => sendPage(response, 'deletionRequest'));

  router.post(
    '/delete-account',
    parseForm,
    async (request, response) => {
      const { email } = codeRequestSchema.parse(request.body);
      await oneTimeCodes.sendCode({ email, purpose: PURPOSE, ipAddress: request.ip });
      sendPage(response, 'deletionConfirmation', { email });
    },
    createFormErrorHandler('deletionRequest', EMAIL_ERROR_MESSAGES),
  );

  router.post(
    '/delete-account/confirm',
    parseForm,
    async (request, response) => {
      const { email, code } = codeVerificationSchema.parse(request.body);
      const isDeleted = await oneTimeCodes.redeemCode({ email, code, purpose: PURPOSE }, (client) =>
        deleteAccount(client, { email, signingSecret }),
      );
      const title = isDeleted ? 'Account deleted' : 'No account found';
      sendPage(response, 'deletionResult', { title, email, isDeleted });
    },
    createFormErrorHandler('deletionConfirmation', CODE_ERROR_MESSAGES),
  );

  return router;
}
