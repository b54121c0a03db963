import { useEffect, useState } from "react";
import { type Services, startServices } from "@/src/services";

type Startup =
	| { status: "starting" }
	| { status: "started"; services: Services }
	| { status: "failed"; failure: unknown; retry(): void };

/** Starts the app's services, and closes them when the app's root goes. */
export function useStartup(): Startup {
	const [startup, setStartup] = useState<Startup>({ status: "starting" });
	useEffect(() => {
		let running: Promise<Services | null>;
		const start = () => {
			running = startServices().then(
				(services) => {
					setStartup({ status: "started", services });
					return services;
				},
				(failure) => {
					const retry = () => {
						setStartup({ status: "starting" });
						start();
					};
					setStartup({ status: "failed", failure, retry });
					return null;
				},
			);
		};
		start();
		return () => void running.then((services) => services?.close());
	}, []);
	return startup;
}
