package main

import "runtime/debug"

// defaultGCPercent suits a live heap of under 10 MiB, for which Go's default of 100 starts a
// collection after every few hundred requests.
const defaultGCPercent = 300

// configureGarbageCollector leaves a GOGC from the operator in effect.
func configureGarbageCollector(variables environment) {
	if variables["GOGC"] == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
}
