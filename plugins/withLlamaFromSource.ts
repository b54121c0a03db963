import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withGradleProperties,
	withPodfile,
} from "expo/config-plugins";

const PODFILE_SWITCH = "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'";
const POST_INSTALL = "post_install do |installer|";

// The podspec lists the Arm and the x86 kernels, which define the same symbols. With both compiled,
// the linker could take the x86 file's scalar fallbacks on a phone.
const ONE_SET_OF_KERNELS = `
    installer.pods_project.targets.select { |pod| pod.name == 'llama-rn' }.flat_map(&:build_configurations).each do |build|
      build.build_settings['EXCLUDED_SOURCE_FILE_NAMES[arch=arm64]'] = '$(inherited) */arch/x86/*'
      build.build_settings['EXCLUDED_SOURCE_FILE_NAMES[arch=x86_64]'] = '$(inherited) */arch/arm/*'
    end`;

/**
 * Compiles llama.rn's C++ into the app. Its ready-made binaries write every prompt to the system
 * log, and only a build from source takes the patch that stops that.
 */
const withLlamaFromSource: ConfigPlugin = (config) => {
	withPodfile(config, (mod) => {
		const { contents } = mod.modResults;
		if (contents.includes(PODFILE_SWITCH)) return mod;
		const hooked = contents.replace(POST_INSTALL, () => POST_INSTALL + ONE_SET_OF_KERNELS);
		mod.modResults.contents = `${PODFILE_SWITCH}\n${hooked}`;
		return mod;
	});
	withGradleProperties(config, (mod) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			"rnllamaBuildFromSource",
			"true",
		);
		return mod;
	});
	// From Android 12 an app can open the vendor's GPU driver only if its manifest names it.
	return withAndroidManifest(config, (mod) => {
		Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults), {
			"uses-native-library": [{ $: { "android:name": "libOpenCL.so", "android:required": "false" } }],
		});
		return mod;
	});
};

export default withLlamaFromSource;
