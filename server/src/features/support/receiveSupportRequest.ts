import type { User } from '@notebook/domain/api/account';
import { errorAsText, type SupportRequest } from '@notebook/domain/api/support';

import { supportRequests } from '../../database/tables/supportRequests';
import type { Mail } from '../../external/mailer';
import { countAttempt, requireUnderLimit } from '../../http/hourlyLimits';
import { queueMail } from '../../queues/mailQueue';
import { writeMail } from '../../queues/writeMail';
import type { Services } from '../../services';

const labels = {
  es: {
    request: 'Consulta',
    from: 'De',
    app: 'Aplicación',
    catalogue: 'Catálogo',
    none: 'ninguno',
    errors: 'Últimos errores del móvil:',
  },
  en: {
    request: 'Support request',
    from: 'From',
    app: 'App',
    catalogue: 'Catalogue',
    none: 'none',
    errors: 'The phone’s last errors:',
  },
};

export function receiveSupportRequest(
  services: Services,
  user: User,
  request: SupportRequest,
): void {
  const { db, clock, settings } = services;

  db.transaction(() => {
    const { errors, ...question } = request;
    const stored = { ...question, userId: user.id, receivedAt: clock.now() };
    const isNew = db.insert(supportRequests).values(stored).onConflictDoNothing().run().changes > 0;
    if (!isNew) return;

    requireUnderLimit(services, 'supportRequestsPerUserPerHour', user.id);
    countAttempt(services, 'supportRequestsPerUserPerHour', user.id);
    queueMail(services, {
      userId: user.id,
      mail: supportMail(settings.supportEmail, user, request),
    });
  });
}

function supportMail(
  to: string,
  { displayName, email, language }: User,
  request: SupportRequest,
): Mail {
  const label = labels[language];
  const details = [
    `${label.from}: ${displayName} (${email})`,
    `${label.app}: ${request.appVersion}`,
    `${label.catalogue}: ${request.catalogueVersion ?? label.none}`,
  ];
  const subject = `${label.request}: ${request.subject || displayName}`;
  const paragraphs = [request.text, details.join('\n')];
  if (request.errors?.length) paragraphs.push(label.errors, ...request.errors.map(errorAsText));

  return { ...writeMail({ to, language, subject, paragraphs }), replyTo: email };
}
