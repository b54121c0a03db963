import { initLlama as openContext } from "llama.rn";
import { Platform } from "react-native";
import { initLlama } from "./llama";

const mockPhone = { capableGpu: true, devices: ["CPU"] };
jest.mock("llama.rn", () => ({
	initLlama: jest.fn(),
	getBackendDevicesInfo: async () => mockPhone.devices.map((deviceName) => ({ deviceName })),
}));
jest.mock("@/modules/hearth-device", () => ({ hearthDevice: { hasCapableGpu: () => mockPhone.capableGpu } }));

const GPU = { model: "weights", n_gpu_layers: 99 };
const CPU = { model: "weights", n_gpu_layers: 0, devices: ["CPU"] };

async function opened(os: "ios" | "android", params: typeof GPU) {
	jest.replaceProperty(Platform, "OS", os);
	await initLlama(params, () => {});
	return jest.mocked(openContext).mock.lastCall?.[0];
}

test("an iPhone gets more than one thread, and its GPU only if llama.rn would use it", async () => {
	expect(await opened("ios", GPU)).toStrictEqual({ ...GPU, n_threads: 4 });
	mockPhone.capableGpu = false;
	expect(await opened("ios", GPU)).toStrictEqual({ ...CPU, n_threads: 4 });
});

test("Android never uses Hexagon, and turns flash attention off on OpenCL alone", async () => {
	mockPhone.devices = ["HTP0", "CPU"];
	expect(await opened("android", GPU)).toStrictEqual(CPU);
	mockPhone.devices = ["GPUOpenCL", "HTP0", "CPU"];
	expect(await opened("android", GPU)).toStrictEqual({
		...GPU,
		devices: ["GPUOpenCL"],
		flash_attn_type: "off",
	});
	expect(await opened("android", CPU)).toStrictEqual(CPU);
});
