package main

import "net"

// listNetworkAddresses returns the private IPv4 addresses at which a phone can reach this machine.
func listNetworkAddresses() []net.IP {
	interfaceAddresses, err := net.InterfaceAddrs()
	if err != nil {
		return nil
	}
	var addresses []net.IP
	for _, address := range interfaceAddresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.IsPrivate() && network.IP.To4() != nil {
			addresses = append(addresses, network.IP)
		}
	}
	return addresses
}
