const REFRESH_INTERVAL_MS = 2000;

function createElement(tagName, ...children) {
    const element = document.createElement(tagName);
    element.append(...children);
    return element;
}

function createCard(title, text, ...buttons) {
    return createElement('article', createElement('h3', title), createElement('p', text), ...buttons);
}

function createButton(label, { action, parameters = {}, isPressed = null }) {
    const button = createElement('button', label);
    button.ariaPressed = isPressed;
    button.addEventListener('click', async () => {
        const headers = { 'Content-Type': 'application/json' };
        await fetch(`actions/${action}`, { method: 'POST', headers, body: JSON.stringify(parameters) });
        await renderState();
    });
    return button;
}

function createStoreCard(store) {
    return createCard(
        'The store’s answer to Subscribe and Restore',
        'An expired receipt does not shorten a subscription that is already running.',
        ...store.modes.map((mode) =>
            createButton(mode, { action: 'setStoreMode', parameters: { mode }, isPressed: mode === store.mode }),
        ),
        createButton('End all subscriptions now', { action: 'endSubscriptions' }),
        createButton('Send a test push', { action: 'sendTestPush' }),
    );
}

function createSystemCard({ name, product, address, water, switches }, systemIndex) {
    return createCard(
        `${name} · ${product}`,
        [address, ...water].join(' · '),
        ...switches.map(({ label, on }) =>
            createButton(label, { action: 'setSwitch', parameters: { systemIndex, label, on: !on }, isPressed: on }),
        ),
        createButton('Water +10 min', { action: 'advanceWater', parameters: { systemIndex } }),
    );
}

async function renderState() {
    const { logins, store, systems, mail } = await (await fetch('state')).json();
    const mailCards = mail.map(({ to, subject, text }) => createCard(`${subject} → ${to}`, text));
    const sections = {
        logins: logins.map(({ email, password, description }) => createCard(`${email} / ${password}`, description)),
        store: [createStoreCard(store)],
        systems: systems.map(createSystemCard),
        mail: mailCards.length > 0 ? mailCards : [createElement('p', 'No mail yet.')],
    };
    for (const [id, cards] of Object.entries(sections)) {
        document.getElementById(id).replaceChildren(...cards);
    }
}

renderState();
setInterval(() => {
    // Rendering would clear a selection or swallow a click in progress.
    if (document.getSelection().isCollapsed && !document.querySelector('button:active')) {
        renderState();
    }
}, REFRESH_INTERVAL_MS);
