// The entry of the browser tests' build: the whole app, with stand-ins at its edge.
import "./support/standIns";
import "expo-router/entry";
