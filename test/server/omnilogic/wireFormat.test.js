import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import { decodeMessage, encodeMessage, encodeXmlPayload } from '../../../server/drivers/omnilogic/message.js';
import { ReplyAssembler } from '../../../server/drivers/omnilogic/ReplyAssembler.js';
import * as requests from '../../../server/drivers/omnilogic/requests.js';
import { parseXml } from '../../../server/drivers/omnilogic/xml.js';

// These tests spell out bytes and type numbers, so that they share no assumption with the driver or the simulator.
const ITEM = { bodyId: 2, id: 6 };
const HEATER_ID = '<Parameter name="HeaterID" dataType="int" alias="EquipmentID">6</Parameter>';
const TEMPERATURE = '<Parameter name="Temp" dataType="int" unit="F" alias="Data">101</Parameter>';
const TIMER_PARAMETERS = [
    '<Parameter name="IsCountDownTimer" dataType="bool">0</Parameter>',
    '<Parameter name="StartTimeHours" dataType="int">0</Parameter>',
    '<Parameter name="StartTimeMinutes" dataType="int">0</Parameter>',
    '<Parameter name="EndTimeHours" dataType="int">0</Parameter>',
    '<Parameter name="EndTimeMinutes" dataType="int">0</Parameter>',
    '<Parameter name="DaysActive" dataType="int">0</Parameter>',
    '<Parameter name="Recurring" dataType="bool">0</Parameter>',
];

function createLead({ byteCount, blockCount, isCompressed = false }) {
    const xml = `<Response xmlns="http://nextgen.hayward.com/api"><Name>LeadMessage</Name><Parameters>
        <Parameter name="SourceOpId" dataType="int">1004</Parameter>
        <Parameter name="MsgSize" dataType="int">${byteCount}</Parameter>
        <Parameter name="MsgBlockCount" dataType="int">${blockCount}</Parameter>
        <Parameter name="Type" dataType="int">0</Parameter></Parameters></Response>\0`;
    return { id: 1, type: 1998, isCompressed, payload: Buffer.from(xml) };
}

function createBlock(id, content) {
    return { id, type: 1999, payload: Buffer.concat([Buffer.alloc(8, 0xee), Buffer.from(content)]) };
}

function assembleReply(messages) {
    const assembler = new ReplyAssembler(1004);
    return messages.map((message) => assembler.addMessage(message)).at(-1);
}

test('a request is a 24-byte big-endian header, XML and one NUL', () => {
    const { type, xml } = requests.TELEMETRY_REQUEST;
    const datagram = encodeMessage({ id: 7, type, payload: encodeXmlPayload(xml), sentAt: 0x65000000 * 1000 });
    assert.equal(datagram.toString('hex', 0, 24), '000000070000000065000000312e31390000012c00000000');
    assert.equal(
        datagram.toString('utf8', 24),
        '<Request xmlns="http://nextgen.hayward.com/api"><Name>RequestTelemetryData</Name></Request>\0',
    );
});

test('a message is decoded whatever its version', () => {
    const message = decodeMessage(Buffer.from('fffffffe0000000065000000392e3939000007ce03000100ab', 'hex'));
    assert.deepEqual(message, { id: 0xfffffffe, type: 1998, isCompressed: true, payload: Buffer.from([0xab]) });
});

for (const byteCount of [23, 70_000]) {
    test(`a datagram of ${byteCount} bytes is discarded`, () => {
        assert.equal(decodeMessage(Buffer.alloc(byteCount)), null);
    });
}

for (const [name, type, request, parameters] of [
    ['SetUIHeaterCmd', 11, requests.buildSetpointRequest(ITEM, 101), [HEATER_ID, TEMPERATURE]],
    ['SetUISolarSetPointCmd', 40, requests.buildSolarSetpointRequest(ITEM, 101), [HEATER_ID, TEMPERATURE]],
    [
        'SetHeaterEnable',
        147,
        requests.buildHeaterEnabledRequest(ITEM, true),
        [HEATER_ID, '<Parameter name="Enabled" dataType="bool" alias="Data">1</Parameter>'],
    ],
    [
        'SetUIEquipmentCmd',
        164,
        requests.buildEquipmentRequest(ITEM, 75),
        [
            '<Parameter name="equipmentId" dataType="int">6</Parameter>',
            '<Parameter name="isOn" dataType="int" alias="Data">75</Parameter>',
            ...TIMER_PARAMETERS,
        ],
    ],
    [
        'SetStandAloneLightShow',
        308,
        requests.buildLightShowRequest(ITEM, { show: 9, speed: 5, brightness: 3 }),
        [
            '<Parameter name="LightID" dataType="int" alias="equipment_id">6</Parameter>',
            '<Parameter name="Show" dataType="byte">9</Parameter>',
            '<Parameter name="Speed" dataType="byte">5</Parameter>',
            '<Parameter name="Brightness" dataType="byte">3</Parameter>',
            '<Parameter name="Reserved" dataType="byte">0</Parameter>',
            ...TIMER_PARAMETERS,
        ],
    ],
]) {
    test(`${name} has type ${type} and its parameters in order`, () => {
        const xml =
            `<Request xmlns="http://nextgen.hayward.com/api"><Name>${name}</Name><Parameters>` +
            `<Parameter name="poolId" dataType="int">2</Parameter>${parameters.join('')}</Parameters></Request>`;
        assert.deepEqual(request, { type, xml });
    });
}

test('blocks lose their 8-byte prefix and the padding after MsgSize', () => {
    const lead = createLead({ byteCount: 6, blockCount: 2 });
    assert.equal(assembleReply([lead, createBlock(2, 'abcd'), createBlock(3, 'efXX')]), 'abcdef');
});

test('a zlib stream that ends in a NUL byte is inflated whole', () => {
    // The stream ends with the low byte of 1 plus the sum of the text's bytes, which is 256 here.
    const stream = deflateSync('UUU');
    const lead = createLead({ byteCount: stream.length, blockCount: 1, isCompressed: true });
    assert.equal(stream.at(-1), 0);
    assert.equal(assembleReply([lead, createBlock(2, stream)]), 'UUU');
});

test('a zlib stream is inflated even when its flag is 0', () => {
    assert.equal(
        assembleReply([{ type: 1004, isCompressed: false, payload: deflateSync('<STATUS/>\0\0') }]),
        '<STATUS/>',
    );
});

test('a reply of another type is not taken for the requested one', () => {
    assert.equal(assembleReply([{ type: 1003, payload: Buffer.from('<MSPConfig/>') }]), null);
});

for (const [description, messages, expectedError] of [
    ['a lead that announces too many bytes', [createLead({ byteCount: 2 ** 30, blockCount: 1 })], /MsgSize/],
    ['a lead that announces too many blocks', [createLead({ byteCount: 1, blockCount: 513 })], /MsgBlockCount/],
    ['a reply shorter than its MsgSize', [createLead({ byteCount: 9, blockCount: 1 }), createBlock(2, 'a')], /hold 1/],
    ['an endless series of blocks', Array.from({ length: 513 }, (_, id) => createBlock(id, '')), /exceeds/],
    [
        'a series of oversized blocks',
        Array.from({ length: 9 }, (_, id) => createBlock(id, Buffer.alloc(65_000))),
        /exceeds/,
    ],
    [
        'a decompression bomb',
        [{ type: 1004, payload: deflateSync(Buffer.alloc(5_000_000)) }],
        { code: 'ERR_BUFFER_TOO_LARGE' },
    ],
]) {
    test(`${description} is rejected`, () => {
        assert.throws(() => assembleReply(messages), expectedError);
    });
}

for (const [description, xml, expectedError] of [
    ['entity declarations', '<!DOCTYPE r [<!ENTITY a "aaaa">]><r>&a;</r>', /DOCTYPE/],
    ['deep nesting', `${'<r>'.repeat(50)}${'</r>'.repeat(50)}`, /nested/],
    ['too many elements', `<r>${'<a/>'.repeat(25_000)}</r>`, /tokens/],
    ['too many attributes', `<r ${'a '.repeat(25_000)}/>`, /tokens/],
    ['too many entity references', `<r>${'&amp;'.repeat(25_000)}</r>`, /tokens/],
    ['too much text', `<r>${'a'.repeat(600_000)}</r>`, /length/],
    ['another root element', '<html><r/></html>', /root/],
]) {
    test(`XML with ${description} is rejected`, () => {
        assert.throws(() => parseXml(xml, 'r'), expectedError);
    });
}
