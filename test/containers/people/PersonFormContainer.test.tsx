import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';

import { PersonFormContainer } from '../../../src/containers/people/PersonFormContainer';
import { openSession } from '../../../src/providers/openSession';
import { ServicesContext } from '../../../src/services/useServices';
import { SessionContext } from '../../../src/store/session';
import { addPerson } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';

it('reports the limit instead of showing the form when the free tier is full', async () => {
    const setupContext = await createTestContext();
    const onLimitReached = jest.fn();

    await addPerson(setupContext);
    await addPerson(setupContext);

    const { context, queryClient } = await openSession(setupContext.services);

    await renderAsync(
        <ServicesContext value={context.services}>
            <SessionContext value={{ context, eraseAndRestart: jest.fn() }}>
                <QueryClientProvider client={queryClient}>
                    <PersonFormContainer personId={undefined} onClose={jest.fn()} onLimitReached={onLimitReached} />
                </QueryClientProvider>
            </SessionContext>
        </ServicesContext>
    );

    expect(onLimitReached).toHaveBeenCalledTimes(1);
    expect(screen.queryByLabelText('Name')).toBeNull();
});
