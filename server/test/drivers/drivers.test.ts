import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany, createUser } from '../support/account-factories.ts';
import { createTask } from '../support/chat-factories.ts';
import { sendOverlappingRequests } from '../support/database-locks.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createBasicPhone,
  createTracker,
} from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();

let company;
let vehicle;

beforeEach(async () => {
  company = await createCompany(server);
  vehicle = await createTracker(company.admin);
});

const assignDriver = (unit, driver) =>
  company.manager.put(`/units/${unit.id}/driver`, { userId: driver.user.id });

const listAssignments = async unit =>
  (await company.manager.get(`/units/${unit.id}/driver-assignments`)).body;

const getOwnAssignment = async driver =>
  (await driver.get('/me/vehicle')).body.assignment;

describe('assigning a driver', () => {
  it('tells the driver which vehicle is theirs', async () => {
    await assignDriver(vehicle, company.employee).expect(204);

    expect(await getOwnAssignment(company.employee)).toMatchObject({
      vehicleName: 'Van 04',
      endedAt: null,
    });
  });

  it("emits the vehicle's new driver to the managers", async () => {
    const socket = await company.admin.connectSocket();

    await assignDriver(vehicle, company.employee).expect(204);

    await expect
      .poll(() => socket.getEvents('unit:update').at(-1)?.units)
      .toMatchObject([
        { id: vehicle.id, driver: { displayName: 'Jonas Weber' } },
      ]);
  });

  it("ends the previous driver's assignment when the next one starts", async () => {
    const nextDriver = await createUser(server, company.companyId);
    await assignDriver(vehicle, company.employee).expect(204);

    await assignDriver(vehicle, nextDriver).expect(204);

    const [current, previous] = await listAssignments(vehicle);
    expect(current).toMatchObject({
      userId: nextDriver.user.id,
      endedAt: null,
    });
    expect(previous).toMatchObject({
      userId: company.employee.user.id,
      endedAt: current.startedAt,
    });
  });

  it('leaves a driver with one vehicle, also under concurrent requests', async () => {
    const vehicles = [vehicle, await createTracker(company.admin)];

    await Promise.all(
      vehicles.map(unit => assignDriver(unit, company.employee).expect(204)),
    );

    const { body: units } = await company.manager.get('/units');
    expect(units.filter(unit => unit.driver !== null)).toHaveLength(1);
  });

  it('keeps one assignment when it is repeated', async () => {
    await assignDriver(vehicle, company.employee).expect(204);

    await assignDriver(vehicle, company.employee).expect(204);

    expect(await listAssignments(vehicle)).toHaveLength(1);
  });

  it('ends with DELETE', async () => {
    await assignDriver(vehicle, company.employee).expect(204);

    await company.manager.delete(`/units/${vehicle.id}/driver`).expect(204);

    expect(await getOwnAssignment(company.employee)).toBeNull();
  });

  it('refuses a unit that is not a vehicle', async () => {
    const basicPhone = await createBasicPhone(company.admin);

    expect((await assignDriver(basicPhone, company.employee)).body.code).toBe(
      'notVehicle',
    );
  });

  it('refuses an employee who is being deactivated', async () => {
    const { admin, employee } = company;

    const [, response] = await sendOverlappingRequests(server, 'auditEvents', [
      admin.patch(`/users/${employee.user.id}`, { isActive: false }),
      assignDriver(vehicle, employee),
    ]);

    expect(response.body.code).toBe('notEmployee');
  });

  it('refuses a vehicle that is being removed', async () => {
    const [, response] = await sendOverlappingRequests(server, 'auditEvents', [
      company.admin.delete(`/units/${vehicle.id}`),
      assignDriver(vehicle, company.employee),
    ]);

    expect(response.body.code).toBe('unitRemoved');
  });

  it('refuses a manager as the driver', async () => {
    expect((await assignDriver(vehicle, company.manager)).body.code).toBe(
      'notEmployee',
    );
  });

  it("returns 404 for another company's employee", async () => {
    const otherCompany = await createCompany(server);

    expect((await assignDriver(vehicle, otherCompany.employee)).status).toBe(
      404,
    );
  });
});

describe('a rename', () => {
  beforeEach(async () => {
    await assignDriver(vehicle, company.employee).expect(204);
  });

  it("of the vehicle refreshes its driver's assignment", async () => {
    const socket = await company.employee.connectSocket();

    await company.admin.patch(`/units/${vehicle.id}`, { name: 'Van 05' });

    await expect
      .poll(() => socket.getEvents('resource:change'))
      .toContainEqual({ tags: ['Drivers'] });
  });

  it("of the driver increases the vehicle's version", async () => {
    const { admin, employee } = company;
    const { version } = await fetchUnit(admin, vehicle.id);

    await admin.patch(`/users/${employee.user.id}`, {
      displayName: 'Jonas Roth',
    });

    expect((await fetchUnit(admin, vehicle.id)).version).toBeGreaterThan(
      version,
    );
  });
});

describe('a task for a vehicle', () => {
  it('goes to the driver', async () => {
    await assignDriver(vehicle, company.employee).expect(204);

    await createTask(company, { unitId: vehicle.id });

    const { body } = await company.employee.get('/tasks');
    expect(body.tasks).toMatchObject([
      { unitId: vehicle.id, vehicleName: 'Van 04' },
    ]);
  });

  it("is also listed on the driver's own unit", async () => {
    await assignDriver(vehicle, company.employee).expect(204);
    const task = await createTask(company, { unitId: vehicle.id });

    const { body } = await company.manager.get('/tasks', {
      unitId: company.employee.user.unitId,
    });

    expect(body.tasks).toEqual([task]);
  });

  it('stays with its assignee when the driver changes', async () => {
    const nextDriver = await createUser(server, company.companyId);
    await assignDriver(vehicle, company.employee).expect(204);
    const task = await createTask(company, { unitId: vehicle.id });

    await assignDriver(vehicle, nextDriver).expect(204);

    expect((await company.employee.get('/tasks')).body.tasks).toEqual([task]);
  });

  it('is returned to a retry after the assignment has ended', async () => {
    await assignDriver(vehicle, company.employee).expect(204);
    const task = await createTask(company, { unitId: vehicle.id });
    await company.manager.delete(`/units/${vehicle.id}/driver`).expect(204);

    const repeatedTask = await createTask(company, {
      id: task.id,
      unitId: vehicle.id,
    });

    expect(repeatedTask).toEqual(task);
  });

  it('is refused without a driver', async () => {
    const response = await company.manager.post('/tasks', {
      unitId: vehicle.id,
      title: 'Refuel',
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'noRecipient' },
    });
  });
});
