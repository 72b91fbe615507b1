package textnorm

import (
	"strings"
	"unicode"
)

// Costs are fractions of 1, the cost of a missing or an unrelated consonant.

// substitutionCosts is indexed by two phonemes.
var substitutionCosts = buildSubstitutionCosts([]substitutionGroup{
	{0.45, "aeiouAIUY' jq jk fw bf td hX"},
	{0.3, "sz gk kX jG qG Cj cj Dt Zs cX ck cs Cs yj vb"},
	{0.15, "Ts Dz Zd Tt TD TZ kq gq vw Ho Hu HU Ht"},
	{0.09, "ae ei eI ye Ye Ya YA Ae Ai Au Ao AI AU He HA Dd Zz ZD"},
	{0.05, "ou oU wo gj gG pb vf cC hH h+ Ha 'a 'e 'i 'o 'u 'A"},
	{0.02, "aA iI uU yi yI Yi YI Yy wu wU"},
})

// substitutionGroup gives one cost to each pair of phonemes within each space-separated set.
// A later group overrides an earlier one.
type substitutionGroup struct {
	cost float64
	sets string
}

func buildSubstitutionCosts(groups []substitutionGroup) *[unicode.MaxASCII][unicode.MaxASCII]float64 {
	var costs [unicode.MaxASCII][unicode.MaxASCII]float64
	for left := range costs {
		for right := range costs[left] {
			if left != right {
				costs[left][right] = 1
			}
		}
	}
	for _, group := range groups {
		for set := range strings.FieldsSeq(group.sets) {
			for _, left := range set {
				for _, right := range strings.ReplaceAll(set, string(left), "") {
					costs[left][right] = group.cost
				}
			}
		}
	}
	return &costs
}

// getDeletionCost returns the cost of phonemes[index] having no counterpart in the other word.
func getDeletionCost(phonemes string, index int, isOtherScript bool) float64 {
	isLast := index == len(phonemes)-1
	switch phonemes[index] {
	case '+':
		return 0
	case '\'':
		return 0.1
	case 'H':
		return 0.12
	case 'a', 'e', 'i', 'o', 'u':
		switch {
		case isLast && phonemes[index] == 'e':
			return 0.12
		case isLast || index == 0:
			return 0.4
		case isOtherScript:
			// Arabic does not write short vowels.
			return 0.03
		}
		return 0.3
	case 'A', 'I', 'U':
		return 0.3
	case 'w', 'y', 'Y':
		if index == 0 {
			return 1
		}
		return 0.4
	}
	if index > 0 && phonemes[index] == phonemes[index-1] {
		return 0.4
	}
	return 1
}
