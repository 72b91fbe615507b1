package namegen

import (
	"math/rand/v2"
	"strings"
)

var consonants = []Name{
	{"b", "ب"}, {"t", "ت"}, {"th", "ث"}, {"j", "ج"}, {"h", "ح"}, {"kh", "خ"}, {"d", "د"}, {"r", "ر"}, {"z", "ز"}, {"s", "س"},
	{"sh", "ش"}, {"s", "ص"}, {"t", "ط"}, {"gh", "غ"}, {"f", "ف"}, {"q", "ق"}, {"k", "ك"}, {"l", "ل"}, {"m", "م"}, {"n", "ن"}, {"h", "ه"},
}

// patterns are Arabic word patterns, in which the digits stand for the consonants of a root.
var patterns = []Name{
	{"1a23i", "123ي"}, {"1a2i3", "1ا23"}, {"1a2ee3", "12ي3"}, {"1u2ai3i", "12ي3ي"}, {"1a23an", "123ان"}, {"1a23ani", "123اني"},
	{"ma12ou3", "م12و3"}, {"1a23awi", "123اوي"}, {"1a2a3", "12ا3"}, {"1a23ou4", "123و4"}, {"1a23a4i", "1234ي"}, {"1a2ou3a", "12و3ة"},
}

func inventFamilyName(random *rand.Rand) spellings {
	name := patterns[random.IntN(len(patterns))]
	for index, consonantIndex := range random.Perm(len(consonants))[:4] {
		digit := string(rune('1' + index))
		name.Latin = strings.Replace(name.Latin, digit, consonants[consonantIndex].Latin, 1)
		name.Arabic = strings.Replace(name.Arabic, digit, consonants[consonantIndex].Arabic, 1)
	}
	capitalized := strings.ToUpper(name.Latin[:1]) + name.Latin[1:]
	if random.IntN(2) == 0 {
		return spellings{arabic: name.Arabic, latin: []string{capitalized}}
	}
	return spellings{arabic: "ال" + name.Arabic, latin: []string{"Al-" + capitalized, "Al" + name.Latin, "El-" + capitalized}}
}
