import { format } from 'node:util';

const consoleMessages = [];

for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) =>
        consoleMessages.push(`${level}: ${format(...values)}`),
    );
}

afterEach(() => {
    expect(consoleMessages.splice(0)).toEqual([]);
});
