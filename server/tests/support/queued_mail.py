from fairplanner.mail.queue import deliver_due_mail


async def run_mail_job(database, settings):
    async with database.create_session() as session:
        await deliver_due_mail(session, settings)
