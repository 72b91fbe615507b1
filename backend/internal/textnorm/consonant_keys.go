package textnorm

import (
	"slices"
	"strings"
)

const maxKeyCount = 8

// consonantClasses lists the readings of each consonant, most likely first. Consonants that
// romanizations interchange share a class. An empty reading is silent.
var consonantClasses = map[rune][]string{
	'b': {"b"}, 'p': {"b"}, 'f': {"f"}, 'v': {"f", ""}, 'l': {"l"}, 'm': {"m"}, 'n': {"n"}, 'r': {"r"},
	't': {"t"}, 'd': {"d"}, 's': {"s"}, 'z': {"s"}, 'C': {"s"}, 'c': {"s", "k", "j"},
	'T': {"t", "s"}, 'D': {"d", "s"}, 'Z': {"s", "d"},
	'k': {"k"}, 'q': {"k"}, 'X': {"k"}, 'g': {"j", "k"}, 'G': {"j", "k"}, 'j': {"j"},
	'h': {"h"}, 'H': {"", "h"}, '+': {"", "h"},
}

// ListConsonantKeys returns the consonant classes of each reading of the word. Spellings of one
// name share a key in both scripts: "mohammed", "muhamad" and "محمد" all have "mhmd".
func (spelling Spelling) ListConsonantKeys() []string {
	if spelling.phonemes == "" {
		return nil
	}
	keys := []string{""}
	for _, phoneme := range spelling.phonemes {
		readings, isConsonant := consonantClasses[phoneme]
		if !isConsonant {
			continue
		}
		var longerKeys []string
		for _, reading := range readings {
			for _, key := range keys {
				if !strings.HasSuffix(key, reading) {
					key += reading
				}
				if len(longerKeys) < maxKeyCount && !slices.Contains(longerKeys, key) {
					longerKeys = append(longerKeys, key)
				}
			}
		}
		keys = longerKeys
	}
	return keys
}
